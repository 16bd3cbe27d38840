import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useServices } from '../../data/dependencies.js';

function RecorderRow({ icon, titleKey, routeName }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  if (!useServices().recorder) return null;
  return <ListRow icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(routeName)} />;
}

export const RecordingOptionsRow = () => (
  <RecorderRow icon="tune-variant" titleKey="options.title" routeName="RecordingOptions" />
);

export const SensorsSettingsRow = () => (
  <RecorderRow icon="bluetooth" titleKey="sensors:title" routeName="Sensors" />
);
