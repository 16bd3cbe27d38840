import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/dependencies.js';

const ADD_OPTIONS = [
  { routeName: 'Record', icon: 'record-circle-outline', serviceName: 'recorder' },
  { routeName: 'Import', icon: 'file-import-outline', serviceName: 'fileImport' },
  { routeName: 'HealthImport', icon: 'heart-pulse', serviceName: 'health' },
  { routeName: 'ManualEntry', icon: 'pencil-outline', serviceName: 'list' },
];

/** The ways to add an activity that this device has, as `[{value: routeName, label, icon}]`. */
export function useAddOptions() {
  const { t } = useTranslation('list');
  const services = useServices();
  return ADD_OPTIONS.filter(({ serviceName }) => services[serviceName]).map(
    ({ routeName, icon }) => ({ value: routeName, label: t(`add.${routeName}`), icon }),
  );
}
