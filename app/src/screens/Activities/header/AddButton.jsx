import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useAddOptions } from '../useAddOptions.js';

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
