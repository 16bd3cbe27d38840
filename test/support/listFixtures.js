import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildDraft } from './buildDraft.js';

const NEWEST_START_MS = Date.parse('2026-10-01T07:00:00Z');

/** A draft for each of `fieldSets`, a day apart and newest first, as the list shows them. */
export const buildDailyDrafts = fieldSets =>
  fieldSets.map((fields, index) =>
    buildDraft({
      startTime: new Date(NEWEST_START_MS - index * MILLISECONDS_PER_DAY).toISOString(),
      ...fields,
    }),
  );

/** Stores buildDailyDrafts(fieldSets) and returns the ids in the same order. */
export async function saveDailyActivities(services, fieldSets) {
  const outcomes = await services.activities.saveDrafts(buildDailyDrafts(fieldSets));
  return outcomes.map(({ activity }) => activity.id);
}

/** The values of `field` on the first page. */
export async function listPageValues(services, field, request) {
  return (await services.list.getPage(request)).rows.map(row => row[field]);
}

/** Moves a row window's viewport one row at a time up to `toId` or the end. Returns the ids passed. */
export async function scrollThroughRows(rowWindow, { fromId, toId, step = 1, onRow }) {
  const seenIds = [];
  for (let id = fromId; id !== toId;) {
    await rowWindow.setVisibleRows(id, id);
    await onRow?.(seenIds.length);
    seenIds.push(id);
    const { rows } = rowWindow.getState();
    id = rows[rows.findIndex(row => row.id === id) + step]?.id ?? toId;
  }
  return seenIds;
}
