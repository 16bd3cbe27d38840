import { PHONE_DEVICE_NAME } from '@lapwing/shared/constants/hardware.js';
import { useTranslation } from 'react-i18next';

export const CONDITION_ICONS = {
  sport: 'run',
  subSport: 'image-filter-hdr',
  isIndoor: 'home-outline',
  tag: 'tag-outline',
  sensor: 'access-point',
  deviceName: 'watch',
};

/** Returns `describeCondition(name, value)`, the value as the user reads it. */
export function useConditionText() {
  const { t } = useTranslation('equipment');
  const describersByName = {
    sport: sport => t(`sports.${sport}`),
    subSport: subSport => t(`subSports.${subSport}`),
    isIndoor: isIndoor => t(isIndoor ? 'form.indoor' : 'form.outdoor'),
    tag: tag => tag,
    sensor: ({ kind, name }) =>
      kind ? t(`rules.sensorKinds.${kind}`, { name }) : name || t('sensors:unnamed'),
    deviceName: name => (name === PHONE_DEVICE_NAME ? t('rules.phone') : name),
  };
  return (name, value) => describersByName[name](value);
}
