import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BottomSheet } from './BottomSheet.jsx';
import { ConfirmDialog } from './ConfirmDialog.jsx';
import { showToast, undoLastChange } from './Toast.jsx';

function ExampleSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return <BottomSheet title="Example" isVisible={isVisible} onClose={() => setIsVisible(false)} />;
}

function ExampleDialog() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ConfirmDialog title="Example" isVisible={isVisible} onCancel={() => setIsVisible(false)} />
  );
}

const pressAndroidBack = () => fireEventAsync(screen.getByLabelText('Example'), 'requestClose');

test.each([
  ['sheet', ExampleSheet],
  ['dialog', ExampleDialog],
])("Android's back button closes a %s", async (_, Example) => {
  await renderScreen(Example);
  await pressAndroidBack();
  expect(screen.queryByText('Example')).toBeNull();
});

test('a toast appears above an open sheet and outlives it', async () => {
  const options = { includeHiddenElements: true };
  await renderScreen(ExampleSheet);

  await act(async () => showToast({ message: 'Saved' }));
  expect(within(screen.getByLabelText('Example')).getByText('Saved', options)).toBeOnTheScreen();

  await pressAndroidBack();
  expect(screen.getByText('Saved', options)).toBeOnTheScreen();
});

test('a queued toast follows an expired one, whose change can still be undone once', async () => {
  const onUndo = jest.fn().mockResolvedValue();
  await renderScreen(ExampleSheet);
  await act(async () => {
    showToast({ message: 'Deleted', onUndo });
    showToast({ message: 'Shoes worn', isQueued: true });
  });
  expect(screen.queryByText('Shoes worn')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(11_000));
  expect(screen.getByText('Shoes worn')).toBeOnTheScreen();

  await act(undoLastChange);
  expect(screen.getByText('Undone: Deleted')).toBeOnTheScreen();
  await act(async () => undoLastChange());
  expect(onUndo).toHaveBeenCalledTimes(1);
});
