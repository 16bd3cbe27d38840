import { buildTrackDraft } from '../support/buildDraft.js';
import { expect, test } from './fixtures.js';
import { compareFromDetail, expectComparedRow, getSeriesPath } from './pages/analysisPage.js';
import { callService, getHeading, openApp } from './pages/appPage.js';

test('acceptance 7: comparing two activities overlays two coloured series', async ({ page }) => {
  await openApp(page);
  await callService(page, 'activities.saveDrafts', [
    buildTrackDraft({
      title: 'Tempo',
      startTime: '2026-06-01T07:00Z',
      distanceM: 2400,
      intervalS: 10,
    }),
    buildTrackDraft({
      title: 'Easy',
      startTime: '2026-06-02T07:00Z',
      distanceM: 2000,
      intervalS: 10,
    }),
  ]);
  await compareFromDetail(page, 'Tempo');
  await expect(getHeading(page, 'Add one more')).toBeVisible();
  await compareFromDetail(page, 'Easy');

  for (const [letter, color] of Object.entries({ A: '#274DD3', B: '#FF5E00' })) {
    await expect(getSeriesPath(page, letter)).toHaveAttribute('stroke', color);
    await expect(getSeriesPath(page, letter)).toHaveAttribute('d', /^M[\d. ]+(L[\d. ]+){20,}$/);
  }
  await expectComparedRow(page, ['Avg pace, /km', '4:10', '5:00', '−0:50']);
});
