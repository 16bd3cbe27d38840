import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../controls/Button.jsx';
import { useScreenCommand } from '../controls/screenCommands.js';
import { BottomSheet } from '../overlay/BottomSheet.jsx';
import { useOverlay } from '../overlay/useOverlay.js';
import { ScrollToFieldContext, useScrollToField } from './errorScrolling.js';
import { DiscardEditsDialog } from './useDiscardGuard.jsx';

/** A short form in a sheet, shown while mounted, that asks before edits are lost. */
export function FormSheet({ form, title, secondaryAction, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const [scrollView, setScrollView] = useState(null);
  const scrollToField = useScrollToField(scrollView, submitCount);
  const discardDialog = useOverlay();
  const submitForm = form.handleSubmit(values => {
    onSubmit(values);
    onClose();
  });
  useScreenCommand('submitSheet', submitForm);
  return (
    <BottomSheet
      isVisible
      title={title}
      scrollViewProps={{ ref: setScrollView }}
      footer={
        <ButtonRow>
          {secondaryAction}
          <Button label={t('actions.done')} onPress={() => submitForm()} />
        </ButtonRow>
      }
      onClose={isDirty ? discardDialog.open : onClose}
    >
      <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      <DiscardEditsDialog
        isVisible={discardDialog.isVisible}
        onCancel={discardDialog.close}
        onConfirm={onClose}
      />
    </BottomSheet>
  );
}
