import { buildDraft, buildTrackDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { useValueFormat } from '../components/activity/useValueFormat.js';
import { ActivityDetailScreen } from './ActivityDetail/ActivityDetailScreen.jsx';
import { ActivityEditScreen } from './ActivityEdit/ActivityEditScreen.jsx';
import { CompareTable } from './Compare/CompareTable.jsx';

describe('CompareTable', () => {
  function ExampleTable() {
    const entries = [
      { letter: 'A', activity: { trainingLoad: 108 } },
      { letter: 'B', activity: { trainingLoad: 0 } },
    ];
    return <CompareTable entries={entries} format={useValueFormat('run')} />;
  }

  it('shows a missing load, and its difference, as missing', async () => {
    await renderScreen(ExampleTable);
    expect(screen.getByLabelText('Metrics')).toHaveTextContent(/load108––$/);
  });
});

describe('ActivityDetailScreen', () => {
  async function renderDetail(draft) {
    const dependencies = await createTestDependencies();
    const { id: activityId, title } = await saveActivity(dependencies.services, draft);
    await renderScreen(ActivityDetailScreen, { dependencies, params: { activityId } });
    await screen.findByText(title);
  }

  describe('ActivityDetailScreen', () => {
    it.each([
      ['run', 'Avg pace, /km6:00'],
      ['ride', 'Avg speed, km/h10.0'],
      ['swim', 'Avg pace, /100m0:36'],
      ['row', 'Avg pace, /500m3:00'],
    ])(
      'shows a %s without points in its own terms, with no empty section',
      async (sport, expectedText) => {
        await renderDetail(buildDraft({ sport }));
        expect(screen.getByTestId('summary-avgSpeedMps')).toHaveTextContent(expectedText);
        expect(screen.queryByLabelText('Route map')).toBeNull();
        expect(screen.queryByText(/chart|Splits|zones|Bests/)).toBeNull();
      },
    );

    it("lists a device's own values and the local time under All data", async () => {
      await renderDetail(
        buildTrackDraft({
          distanceM: 900,
          utcOffsetS: 19_800,
          getPoint: () => ({ formPower: 61.5 }),
          seriesInfo: { formPower: { label: 'Form power', unit: 'W' } },
          extras: [{ key: 'Training effect', value: 3.4 }],
        }),
      );
      fireEvent.press(screen.getByText('All data'));
      expect(await screen.findByText('61.5 W')).toBeVisible();
      for (const text of ['Training effect', '3.4', '1 Jun 2026, 12:30', 'UTC+5:30']) {
        expect(screen.getByText(text)).toBeVisible();
      }
    });

    it('gives the splits their rows and distinct headers before the map has drawn', async () => {
      await renderDetail(buildTrackDraft({ distanceM: 2500 }));
      expect(screen.getByLabelText('Splits')).toHaveTextContent(
        [
          ['Splits', 'Distance', 'Time', 'Pace, /km', 'Elapsed'],
          ['1', '1.00 km', '–––'],
          ['2', '1.00 km', '–––'],
          ['3', '0.50 km', '–––'],
        ]
          .flat()
          .join(''),
      );
    });

    it('says so when the activity no longer exists', async () => {
      await renderScreen(ActivityDetailScreen, { params: { activityId: 'missing' } });
      expect(await screen.findByText('This activity is no longer in your log.')).toBeVisible();
      expect(screen.queryByText('Retry')).toBeNull();
    });
  });
});

describe('ActivityEditScreen', () => {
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
});
