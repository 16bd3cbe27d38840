import { MAX_TAG_LENGTH } from '@lapwing/shared/constants/limits.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { TagInput } from './activity/TagInput.jsx';
import { Text } from './content/Text.jsx';
import { DurationField } from './form/DurationField.jsx';
import { FormScreen } from './form/FormScreen.jsx';
import { QuantityField } from './form/QuantityField.jsx';
import { TextField } from './form/TextField.jsx';
import { useZodForm } from './form/useZodForm.js';
import { ErrorBoundary } from './status/ErrorBoundary.jsx';

describe('TagInput', () => {
  it('limits the length of each pasted tag, not of the whole text', async () => {
    const onChange = jest.fn();
    await renderScreen(() => <TagInput label="Tags" tags={[]} onChange={onChange} />);
    const input = await screen.findByLabelText('Tags');
    const longestTag = 'x'.repeat(MAX_TAG_LENGTH);
    fireEvent.changeText(input, `race, ${longestTag}yz, hills`);
    expect(input).not.toHaveProp('maxLength');
    expect(onChange).toHaveBeenCalledWith(['race', longestTag, 'hills']);
  });
});

describe('ErrorBoundary', () => {
  test('the error boundary offers Back, and Retry renders the screen again', async () => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const onBack = jest.fn();
    let shouldThrow = true;
    function FailingContent() {
      if (shouldThrow) throw new Error('render failed');
      return <Text>Recovered</Text>;
    }
    await renderScreen(() => (
      <ErrorBoundary onBack={onBack}>
        <FailingContent />
      </ErrorBoundary>
    ));
    consoleSpy.mockRestore();

    await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
    expect(onBack).toHaveBeenCalledTimes(1);

    shouldThrow = false;
    await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

describe('FormScreen', () => {
  const schema = z.object({
    name: z.string().min(1),
    distanceM: z.number().max(160_934.4),
    durationS: z.int().min(60),
  });
  const DEFAULT_VALUES = { name: 'Loop', distanceM: 10_000.123, durationS: 3725 };

  async function renderImperialForm(onSubmit = jest.fn()) {
    function ExampleForm() {
      const form = useZodForm(schema, { defaultValues: DEFAULT_VALUES });
      return (
        <FormScreen form={form} title="Example" onSubmit={onSubmit}>
          <TextField control={form.control} name="name" label="Name" />
          <QuantityField
            control={form.control}
            name="distanceM"
            quantity="distance"
            label="Distance"
          />
          <DurationField control={form.control} name="durationS" label="Time" />
        </FormScreen>
      );
    }
    const platformAdapters = { locale: createFakeLocale('en-US') };
    await renderScreen(ExampleForm, {
      dependencies: await createTestDependencies({ platformAdapters }),
    });
    return onSubmit;
  }

  async function submitTexts(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await fireEventAsync.changeText(screen.getByLabelText(label), text);
    }
    await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
  }

  test('submits an untouched quantity exactly, although it is shown rounded in miles', async () => {
    const onSubmit = await renderImperialForm();
    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('6.21');
    await submitTexts({});
    expect(onSubmit).toHaveBeenCalledWith(DEFAULT_VALUES, {});
  });

  test('converts a decimal comma and overflowing minutes to stored units', async () => {
    const onSubmit = await renderImperialForm();
    await submitTexts({ Distance: '2,5', 'Time, hours': '', 'Time, minutes': '90' });
    const expectedChanges = { distanceM: 4023.36, durationS: 5405 };
    expect(onSubmit).toHaveBeenCalledWith({ name: 'Loop', ...expectedChanges }, expectedChanges);
  });

  test("shows each field's error, with limits in the user's unit", async () => {
    const onSubmit = await renderImperialForm();
    await submitTexts({ Name: '', Distance: '101', 'Time, minutes': '1.5' });
    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
    expect(screen.getByText('Enter at most 100 mi')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('shows a failed save and keeps what was typed', async () => {
    await renderImperialForm(() => Promise.reject(new LapwingError('storage_full', 'SQLITE_FULL')));
    await submitTexts({ Name: 'Hill loop' });
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hill loop');
  });
});
