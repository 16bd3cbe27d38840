import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { z } from 'zod';
import { NameDialog } from '../form/NameDialog.jsx';
import { useZodForm } from '../form/useZodForm.js';
import { Overlay } from '../overlay/Overlay.jsx';
import { Button } from './Button.jsx';

const TEST_INTERVAL_MS = 60_000;

let startTimeMs = 0;
beforeEach(() => void (startTimeMs += TEST_INTERVAL_MS));

const buildTap = (offsetMs, pageX = 100) => ({
  nativeEvent: { pageX, pageY: 100, timestamp: startTimeMs + offsetMs },
});

const buildKeyPress = offsetMs => ({ nativeEvent: {}, timeStamp: startTimeMs + offsetMs });

// fireEventAsync would wait for the handler's promise, which some tests leave pending.
const dispatchEvent = (...args) => act(async () => void fireEvent(...args));

const pressControl = (label, event) => dispatchEvent(screen.getByText(label), 'press', event);

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
  return deferred;
}

/** Resolves a mock that receives the label of each accepted press. */
async function renderControls() {
  const onPress = jest.fn();
  await renderScreen(() => (
    <>
      <Button label="Save" onPress={() => onPress('Save')} />
      <Button label="Delete" onPress={() => onPress('Delete')} />
      <Button label="Next" isRepeatable onPress={() => onPress('Next')} />
    </>
  ));
  return onPress;
}

test.each([
  ['one position', ['Save', 0], ['Save', 300], ['Save']],
  ['both ends of a button', ['Save', 0], ['Save', 300, 300], ['Save']],
  ['a button and the one that replaces it', ['Save', 0], ['Delete', 80], ['Save']],
  ['a button and a stepper that replaces it', ['Save', 0], ['Next', 80], ['Save']],
  ['a stepper and a button that replaces it', ['Next', 0], ['Delete', 80], ['Next']],
  ['a stepper', ['Next', 0], ['Next', 80], ['Next', 'Next']],
  ['two distant buttons', ['Save', 0], ['Delete', 80, 300], ['Save', 'Delete']],
  ['a button, 400 ms apart', ['Save', 0], ['Save', 400], ['Save', 'Save']],
])('two taps on %s', async (_, firstTap, secondTap, expectedLabels) => {
  const onPress = await renderControls();
  for (const [label, ...tap] of [firstTap, secondTap]) await pressControl(label, buildTap(...tap));
  expect(onPress.mock.calls.flat()).toEqual(expectedLabels);
});

test('a double tap is one press when a busy thread handles the second tap late', async () => {
  const onPress = await renderControls();
  await pressControl('Save', buildTap(0));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressControl('Delete', buildTap(200));
  expect(onPress.mock.calls.flat()).toEqual(['Save']);
});

test('a double press by keyboard or screen reader is one press, also if the focus moves', async () => {
  const onPress = await renderControls();
  await pressControl('Save', buildKeyPress(0));
  await pressControl('Save', buildKeyPress(0));
  await pressControl('Delete', buildKeyPress(200));
  await pressControl('Delete', buildKeyPress(600));
  expect(onPress.mock.calls.flat()).toEqual(['Save', 'Delete']);
});

test("a screen reader's custom action runs once for a double press", async () => {
  const onAction = jest.fn();
  await renderScreen(() => <Button label="Row" onAccessibilityAction={onAction} />);
  for (const offsetMs of [0, 200])
    await dispatchEvent(screen.getByText('Row'), 'accessibilityAction', buildKeyPress(offsetMs));
  expect(onAction).toHaveBeenCalledTimes(1);
});

test('a control ignores presses until the promise of its action settles', async () => {
  const onPress = await renderControls();
  const write = createDeferred();
  onPress.mockReturnValue(write.promise);
  await pressControl('Save', buildTap(0));
  await pressControl('Save', buildTap(1000));
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(async () => write.resolve());
  await pressControl('Save', buildTap(2000));
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a double tap on an overlay's scrim closes it once and presses nothing else", async () => {
  const onPress = jest.fn();
  await renderScreen(() => (
    <Overlay isVisible onClose={() => onPress('scrim')}>
      <Button label="Delete" onPress={() => onPress('Delete')} />
    </Overlay>
  ));
  const [scrim] = screen.UNSAFE_getAllByType(Pressable.type);
  await dispatchEvent(scrim, 'press', buildTap(0));
  await dispatchEvent(scrim, 'press', buildTap(80));
  await pressControl('Delete', buildTap(160));
  expect(onPress.mock.calls.flat()).toEqual(['scrim']);
});

test("a form is submitted once by the keyboard's Return and its button together", async () => {
  const schema = z.object({ name: z.string() });
  const write = createDeferred();
  const onSubmit = jest.fn(() => write.promise);
  function ExampleDialog() {
    const form = useZodForm(schema, { defaultValues: { name: 'Hills' } });
    return <NameDialog form={form} title="Rename" label="Name" onSubmit={onSubmit} />;
  }
  await renderScreen(ExampleDialog);
  await dispatchEvent(screen.getByLabelText('Name'), 'submitEditing');
  await dispatchEvent(screen.getByLabelText('Name'), 'submitEditing');
  await pressControl('Save');
  expect(onSubmit).toHaveBeenCalledTimes(1);

  await act(async () => write.resolve({ error: { code: 'storage_full' } }));
  await pressControl('Save');
  expect(onSubmit).toHaveBeenCalledTimes(2);
});
