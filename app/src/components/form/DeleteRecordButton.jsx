import { IconButton } from '../controls/IconButton.jsx';
import { showErrorToast } from '../overlay/Toast.jsx';

/** Deletes the record that `form` edits. Its edits are dropped first, so that leaving asks nothing. */
export function DeleteRecordButton({ form, label, onDelete }) {
  const deleteRecord = () => {
    form.reset();
    return onDelete().catch(showErrorToast);
  };
  return (
    <IconButton icon="trash-can-outline" color="dangerText" label={label} onPress={deleteRecord} />
  );
}
