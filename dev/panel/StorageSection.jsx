import { PanelButton, PanelText } from './controls.jsx';

export function StorageSection({ coreAdapters: { databaseFiles } }) {
  const damageFile = kind => databaseFiles.damageFile(kind).then(() => location.reload());
  return (
    <>
      <PanelButton label="Damage the last tracks" onClick={() => damageFile('tracks')} />
      <PanelButton label="Damage the first page" onClick={() => damageFile('firstPage')} />
      <PanelButton label="Halve the file" onClick={() => damageFile('half')} />
      <PanelText>
        Each restarts the app. Damaged tracks are noticed when read, as by an export.
      </PanelText>
    </>
  );
}
