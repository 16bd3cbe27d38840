import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { expect, test } from 'vitest';
import { generateDemoDrafts } from './generateDemoDrafts.js';
import { seedDemoData } from './seedDemoData.js';

const NOW_MS = Date.parse('2026-10-06T12:00Z');

test('the seed alone decides the drafts', () => {
  const listDrafts = seed => [
    ...generateDemoDrafts({ count: 20, seed, nowMs: NOW_MS, fullTrackCount: 1 }),
  ];
  expect(listDrafts(1)).toEqual(listDrafts(1));
  expect(listDrafts(1)).not.toEqual(listDrafts(2));
});

test('the history has every sport, trips and full tracks, and nothing in it needs attention', async () => {
  const { services } = await createTestServices();
  const options = { count: 300, nowMs: NOW_MS, fullTrackCount: 5 };
  expect(await seedDemoData(services, options)).toEqual({ importedCount: 300 });
  expect(await seedDemoData(services, options)).toEqual({ importedCount: 0 });

  const { sports, countries } = await services.list.getFilterCounts();
  expect(sports).toHaveLength(SPORTS.length);
  expect(countries.map(({ value }) => value)).toContain('France');
  const [newest] = (await services.list.getPage()).rows;
  expect((await services.activities.getActivity(newest.id)).pointCount).toBeGreaterThan(300);
  expect((await services.attention.listItems()).items).toEqual([]);
});
