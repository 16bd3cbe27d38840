import { renderApp } from '@lapwing/test/support/renderApp.jsx';
import { fireEvent, screen } from '@testing-library/react-native';

it('counts an export only once it is saved, and offers a dismissed one again', async () => {
  const { keepAwake, shareSheet } = (await renderApp({ routeName: 'ExportData' })).platformAdapters;
  jest.spyOn(shareSheet, 'shareFile').mockResolvedValueOnce({ isShared: false });
  const setAwake = jest.spyOn(keepAwake, 'setEnabled');
  await screen.findByText(/Adds less than a minute/);
  expect(screen.getByRole('switch')).not.toBeChecked();
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  await screen.findByText(/is ready, but has not been saved/);
  expect(setAwake.mock.calls).toEqual([[true], [false]]);
  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/^Last exported .*Oct.* 2026$/)).toBeOnTheScreen();
  expect(screen.queryByText(/has not been saved/)).toBeNull();
  expect(shareSheet.sharedFiles).toMatchObject([
    { fileName: 'lapwing-backup-2026-10-06.zip', mimeType: 'application/zip' },
  ]);
});
