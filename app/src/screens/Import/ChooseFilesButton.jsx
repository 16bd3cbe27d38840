import { Button } from '../../components/controls/Button.jsx';
import { useFilePicker } from '../../components/controls/useFilePicker.js';

export function ChooseFilesButton({ label, onFilesPicked }) {
  const { isPicking, pickFiles } = useFilePicker({ allowMultiple: true }, onFilesPicked);
  return <Button label={label} isLoading={isPicking} onPress={pickFiles} />;
}
