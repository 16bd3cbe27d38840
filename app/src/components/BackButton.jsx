import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.jsx';

/** Leaves the screen: a chevron named "Back" or, with `isClose`, a cross named "Close". */
export function BackButton({ isClose = false, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-left'}
      label={isClose ? t('actions.close') : t('actions.back')}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
