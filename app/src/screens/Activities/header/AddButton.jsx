import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useServices } from '../../../data/dependencies.js';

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

export function AddButton() {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const sheet = useOverlay();
  return (
    <>
      <IconButton icon="plus" label={t('add.title')} onPress={sheet.open} />
      <OptionSheet
        isVisible={sheet.isVisible}
        title={t('add.title')}
        options={useAddOptions()}
        onSelect={routeName => navigation.navigate(routeName)}
        onClose={sheet.close}
      />
    </>
  );
}
