import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl.jsx';

export function EnvironmentSwitch({ isIndoor, onChange }) {
  const { t } = useTranslation('record');
  return (
    <SegmentedControl
      label={t('ready.environment')}
      options={[
        { value: false, label: t('ready.outdoor') },
        { value: true, label: t('ready.indoor') },
      ]}
      value={isIndoor}
      onChange={onChange}
    />
  );
}
