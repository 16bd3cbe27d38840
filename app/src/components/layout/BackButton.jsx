import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton.jsx';
import { useScreenCommand } from '../controls/screenCommands.js';

/** False for a screen that the desktop's sidebar opened, which has nothing to go back to. */
export const HasBackButtonContext = createContext(true);

/** Leaves the screen: a chevron named "Back" or, with `isClose`, a cross named "Close". */
export function BackButton({ isClose = false, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasBackButton = useContext(HasBackButtonContext);
  const leaveScreen = onPress ?? (hasBackButton ? () => navigation.goBack() : null);
  useScreenCommand('close', leaveScreen);
  if (!leaveScreen) return null;
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-left'}
      label={isClose ? t('actions.close') : t('actions.back')}
      onPress={leaveScreen}
    />
  );
}
