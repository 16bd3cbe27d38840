import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { ConfirmDialog } from '../overlay/ConfirmDialog.jsx';

export function DiscardEditsDialog(dialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Render `discardDialog`, and wrap a save
 * that navigates away in `runUnguarded`.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isSuspendedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSuspendedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  // Only a desktop window can be reloaded or closed.
  const { preventUnload } = usePlatformAdapters();
  useEffect(
    () => (hasUnsavedChanges ? preventUnload?.() : undefined),
    [hasUnsavedChanges, preventUnload],
  );

  const runUnguarded = async operation => {
    isSuspendedRef.current = true;
    try {
      return await operation();
    } finally {
      isSuspendedRef.current = false;
    }
  };

  const discardDialog = (
    <DiscardEditsDialog
      isVisible={blockedAction !== null}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
  return { discardDialog, runUnguarded };
}
