import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../overlay/ConfirmDialog.jsx';
import { ErrorNotice } from '../status/ErrorNotice.jsx';
import { TextField } from './TextField.jsx';

/** Edits the `name` of `form`. `onSubmit(values)` runs a mutation, whose `error` keeps it open. */
export function NameDialog({ form, label, error, onSubmit, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  const submitForm = form.handleSubmit(async values => {
    if (!(await onSubmit(values)).error) onClose();
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isVisible
      confirmLabel={t('actions.save')}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={label}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
    </ConfirmDialog>
  );
}
