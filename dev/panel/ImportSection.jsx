import { PanelButton } from './controls.jsx';

export function ImportSection({ platformAdapters: { filePicker, incomingFiles } }) {
  async function openFiles() {
    const files = await filePicker.pickFiles({ allowMultiple: true });
    if (files.length > 0) incomingFiles.openFiles(files);
  }
  return <PanelButton label="Open with Lapwing…" onClick={openFiles} />;
}
