import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.jsx';
import { OptionSheet } from '../../../components/OptionSheet.jsx';
import { useAddOptions } from '../useAddOptions.js';

export function AddButton() {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="plus" label={t('add.title')} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={t('add.title')}
        options={useAddOptions()}
        onSelect={routeName => navigation.navigate(routeName)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
