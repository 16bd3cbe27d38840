import { buildFileActivity, buildGpx } from '@lapwing/test/support/activityFiles.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { renderApp } from '@lapwing/test/support/renderApp.jsx';
import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ImportSummaryCard } from './ImportSummaryCard.jsx';

describe('ImportScreen', () => {
  /** Opens two files from another app. Reading them waits until `releaseReads` is called. */
  async function startBlockedImport() {
    const { coreAdapters, platformAdapters } = await renderApp({ routeName: 'Settings' });
    const { fileSystem } = coreAdapters;
    const { readChunk } = fileSystem;
    let releaseReads;
    const released = new Promise(resolve => (releaseReads = resolve));
    fileSystem.readChunk = (...args) => released.then(() => readChunk(...args));
    const files = [
      fileSystem.addFile('run.gpx', buildGpx(buildFileActivity())),
      fileSystem.addFile('map.kml', '<kml/>'),
    ];
    await act(async () => platformAdapters.incomingFiles.openFiles(files));
    await screen.findByText('0 of 2');
    return { fileSystem, files, releaseReads, keepAwake: platformAdapters.keepAwake };
  }

  it('goes on after the user leaves, announces its result and releases the files', async () => {
    const { fileSystem, files, releaseReads } = await startBlockedImport();
    await pressButton('Close');
    releaseReads();
    const options = { includeHiddenElements: true };
    await screen.findByText('1 imported, 0 skipped (duplicates), 1 failed', options);
    fireEvent.press(screen.getByRole('button', { name: 'View' }));

    expect(await screen.findByText('Not a GPX, TCX, FIT or ZIP file.')).toBeOnTheScreen();
    await expect(fileSystem.getFileSize(files[0].path)).rejects.toMatchObject({
      code: 'file_not_found',
    });
  });

  it('keeps the screen on until Cancel stops it', async () => {
    const { releaseReads, keepAwake } = await startBlockedImport();
    expect(keepAwake.isEnabled.getValue()).toBe(true);
    await pressButton('Cancel');
    releaseReads();
    expect(await screen.findByText('Import cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Undo import')).toBeNull();
    expect(keepAwake.isEnabled.getValue()).toBe(false);
  });
});

describe('ImportSummaryCard', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])('with isCancelled %s, draws %i full bars', async (isCancelled, expectedCount) => {
    const result = { isCancelled, skippedCount: 1, files: [{ status: 'skipped', activities: [] }] };
    await renderScreen(() => <ImportSummaryCard result={result} countText="1 workout" />);
    expect(screen.getByText('1 workout')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('import-proportions')).toHaveLength(expectedCount);
  });
});
