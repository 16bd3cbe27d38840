import { createSystemClock } from '@lapwing/shared/createSystemClock.js';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';
import { Text } from 'react-native';
import { DateInput, DateTimeField } from '../../components/form/DateField.jsx';
import { setDeviceClock } from '../../i18n/deviceTime.js';
import { createClock } from './createClock.js';
import { createAndroidDatePicker, createIosDatePicker } from './createDatePicker.jsx';

function StartForm({ utcOffsetS }) {
  const { control } = useForm({ defaultValues: { timeMs: Date.parse('2026-04-09T22:00:30Z') } });
  return (
    <>
      <DateTimeField control={control} name="timeMs" label="Start" utcOffsetS={utcOffsetS} />
      <Text testID="value">{new Date(useWatch({ control, name: 'timeMs' })).toISOString()}</Text>
    </>
  );
}

const TokyoStartForm = () => <StartForm utcOffsetS={32_400} />;

const renderWithPicker = async (Component, datePicker) =>
  renderScreen(Component, {
    dependencies: await createTestDependencies({ platformAdapters: { datePicker } }),
  });
const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));
const expectValue = text => expect(screen.getByTestId('value')).toHaveTextContent(text);

afterEach(() => setDeviceClock(createSystemClock()));

test("Android's dialogs edit the wall clock of the activity's time zone", async () => {
  const open = jest.fn();
  await renderWithPicker(TokyoStartForm, createAndroidDatePicker({ open }));
  const chooseDate = date => act(async () => open.mock.lastCall[0].onValueChange({}, date));

  await pressButton('Start, date: 10 Apr 2026');
  expect(open.mock.lastCall[0]).toMatchObject({ mode: 'date', value: new Date(2026, 3, 10, 12) });
  await chooseDate(new Date(2026, 3, 10));
  expectValue('2026-04-09T22:00:30.000Z');
  await chooseDate(new Date(2026, 0, 5, 23, 59));
  await pressButton('Start, time: 7:00');
  expect(open.mock.lastCall[0]).toMatchObject({ mode: 'time', is24Hour: true });
  await chooseDate(new Date(2026, 5, 1, 18, 5));
  expectValue('2026-01-05T09:05:00.000Z');
});

test('after travel, the dialog shows and returns the time in the zone that Date does not know', async () => {
  const open = jest.fn();
  setDeviceClock(createClock({ Localize: { getTimeZone: () => 'Pacific/Honolulu' } }));
  await renderWithPicker(TokyoStartForm, createAndroidDatePicker({ open }));
  await pressButton('Start, time: 7:00');
  const { value, onValueChange } = open.mock.lastCall[0];
  expect(value).toEqual(new Date('2020-01-15T07:00:00-10:00'));
  await act(async () => onValueChange({}, new Date('2020-01-15T18:05:00-10:00')));
  expectValue('2026-04-10T09:05:00.000Z');
});

test('after travel, a time without an offset is stored in the zone that it is shown in', async () => {
  const open = jest.fn();
  setDeviceClock(createClock({ Localize: { getTimeZone: () => 'Pacific/Honolulu' } }));
  await renderWithPicker(StartForm, createAndroidDatePicker({ open }));
  await pressButton('Start, time: 12:00');
  await act(async () =>
    open.mock.lastCall[0].onValueChange({}, new Date('2020-01-15T08:05:00-10:00')),
  );
  expectValue('2026-04-09T18:05:00.000Z');
});

test('without a value, the dialog opens within the limits', async () => {
  const open = jest.fn();
  await renderWithPicker(
    () => <DateInput label="From" value={null} maxDate="2020-02-29" />,
    createAndroidDatePicker({ open }),
  );
  await pressButton('From: Choose');
  const lastMoment = new Date(2020, 1, 29, 23, 59, 59);
  expect(open.mock.lastCall[0]).toMatchObject({ value: lastMoment, maximumDate: lastMoment });
});

test("on iOS, a date from the library's view applies only after Done", async () => {
  await renderWithPicker(TokyoStartForm, createIosDatePicker(DateTimePicker));
  const chooseDate = async buttonName => {
    await pressButton('Start, date: 10 Apr 2026');
    const nativeEvent = { timestamp: new Date(2026, 3, 12, 12).getTime(), utcOffset: 0 };
    await fireEventAsync(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
    await pressButton(buttonName);
  };
  await chooseDate('Close');
  expectValue('2026-04-09T22:00:30.000Z');
  await chooseDate('Done');
  expectValue('2026-04-11T22:00:00.000Z');
});

test("a double tap opens Android's dialog once", async () => {
  const open = jest.fn();
  await renderWithPicker(TokyoStartForm, createAndroidDatePicker({ open }));
  const button = screen.getByRole('button', { name: 'Start, time: 7:00' });
  for (const timestamp of [0, 200])
    await fireEventAsync.press(button, { nativeEvent: { pageX: 50, pageY: 50, timestamp } });
  expect(open).toHaveBeenCalledTimes(1);
});

test('on iOS, a double tap opens the sheet once, and neither confirms nor reopens it', async () => {
  await renderWithPicker(TokyoStartForm, createIosDatePicker(DateTimePicker));
  const tapButton = (name, timestamp) =>
    fireEventAsync.press(screen.getByRole('button', { name }), {
      nativeEvent: { pageX: 50, pageY: 50, timestamp },
    });
  for (const [name, startMs] of Object.entries({ Done: 1000, Close: 3000 })) {
    await tapButton(/^Start, date/, startMs);
    await tapButton(name, startMs + 200);
    await tapButton(name, startMs + 1000);
    await tapButton(/^Start, date/, startMs + 1200);
    expect(screen.queryByRole('button', { name })).toBeNull();
  }
});
