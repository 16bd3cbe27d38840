import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { Text } from '../content/Text.jsx';
import { Button, ButtonRow } from '../controls/Button.jsx';
import { Overlay } from './Overlay.jsx';
import { showErrorToast } from './Toast.jsx';
import { useOverlay } from './useOverlay.js';

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay isVisible={isVisible} label={title} onClose={onCancel} style={styles.overlay}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(message) && <Text color="textSecondary">{message}</Text>}
        {children}
        <ButtonRow>
          <Button variant="tonal" label={cancelLabel ?? t('actions.cancel')} onPress={onCancel} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

/**
 * Asks before `runAction`. `open` shows the ConfirmDialog that has `dialogProps`. Confirming closes it
 * and runs the action, whose rejection is shown as a toast.
 */
export function useConfirmation(runAction) {
  const { isVisible, open, close } = useOverlay();
  function confirmAction() {
    close();
    return runAction().catch(showErrorToast);
  }
  return { open, dialogProps: { isVisible, onConfirm: confirmAction, onCancel: close } };
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
