import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { ActivityEditScreen } from './ActivityEditScreen.jsx';

/** Saves the form of `draft` with `textsByLabel` typed in, and resolves the stored activity. */
async function submitEdit(draft, textsByLabel) {
  const dependencies = await createTestDependencies();
  const { id: activityId } = await saveActivity(dependencies.services, draft);
  await renderScreen(ActivityEditScreen, { dependencies, params: { activityId } });
  for (const [label, text] of Object.entries(textsByLabel))
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
  return dependencies.services.activities.getActivity(activityId);
}

test('a manual entry has the fields of Add by hand, and loses a cleared distance', async () => {
  const texts = { Distance: '', Ascent: '120', 'Heart rate': '142' };
  expect(await submitEdit(buildDraft({ source: 'manual' }), texts)).toMatchObject({
    distanceM: 0,
    ascentM: 120,
    avgHr: 142,
  });
});

test('a cleared distance does not hide an impossible duration', async () => {
  const texts = { Distance: '', 'Duration, minutes': '1' };
  expect((await submitEdit(buildDraft({ distanceM: 12_000 }), texts)).durationS).toBe(1800);
  expect(screen.getByText(/too far for this duration/)).toBeOnTheScreen();
});
