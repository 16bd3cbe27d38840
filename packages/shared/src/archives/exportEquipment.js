// An item of an export is `{name}` and what else the export states of `fullName`, `type`, `sport`,
// `startDate`, `endDate`, `retired`, `limitKm` and `defaultFor`.
import { getDayStartMs, getLocalDate } from '../calc/localTime.js';
import { appendToGroup, groupBy, selectLargestGroup } from '../collections.js';
import { MILLISECONDS_PER_DAY } from '../constants/time.js';
import { MAX_NAME_LENGTH } from '../equipment/equipmentSchemas.js';

const MAX_IDLE_MS = 365 * MILLISECONDS_PER_DAY;

export const EQUIPMENT_TYPES_BY_SPORT = { ride: 'bike', run: 'shoe', walk: 'shoe', hike: 'shoe' };
export const SPORTS_BY_EQUIPMENT_TYPE = { bike: 'ride', shoe: 'run' };

/** The drafts of the dated activities of each item. */
function groupDraftsByItem(listings) {
  const draftsByItem = new Map();
  for (const { equipment, draft } of listings) {
    for (const item of draft.startTimeMs ? equipment : []) appendToGroup(draftsByItem, item, draft);
  }
  return draftsByItem;
}

function resolveKind(item, drafts) {
  const namedDrafts = drafts.filter(({ sport }) => sport);
  const [{ sport = 'other' } = {}] = selectLargestGroup(namedDrafts, draft => draft.sport);
  const type = item.type ?? EQUIPMENT_TYPES_BY_SPORT[sport] ?? 'other';
  const suitsSport = type === 'other' || type === EQUIPMENT_TYPES_BY_SPORT[sport];
  return { type, sport: item.sport ?? (suitsSport ? sport : SPORTS_BY_EQUIPMENT_TYPE[type]) };
}

/** Items of one type and name would be stored as one, so they get their full name, then a number. */
function separateNames(items) {
  const listNameCollisions = () => {
    const getKey = ({ type, name }) => `${type} ${name.slice(0, MAX_NAME_LENGTH).toLowerCase()}`;
    return [...groupBy(items, getKey).values()].filter(group => group.length > 1);
  };
  for (const item of listNameCollisions().flat()) item.name = item.fullName ?? item.name;
  for (const group of listNameCollisions()) {
    // The oldest keeps its name, so that a later export gives each item the same one.
    const [, ...laterItems] = group.sort((a, b) => a.startDate.localeCompare(b.startDate));
    laterItems.forEach((item, index) => {
      const suffix = ` (${index + 2})`;
      item.name = item.name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    });
  }
  return items;
}

/**
 * The fields with which each of an export's items is stored. What the export does not state follows
 * from the item's activities: it starts with the first, and if retired ends a day after the last.
 */
export function resolveEquipment({ equipment, listings }, clock) {
  const nowMs = clock.getTimeMs();
  const draftsByItem = groupDraftsByItem(listings);
  const latestMs = listings.reduce(
    (timeMs, { draft }) => Math.max(timeMs, draft.startTimeMs ?? 0),
    0,
  );

  function resolveItem(item) {
    const drafts = draftsByItem.get(item) ?? [];
    const [firstMs, lastMs] = [Math.min, Math.max].map(select =>
      drafts.reduce(
        (timeMs, draft) => select(timeMs, draft.startTimeMs),
        drafts[0]?.startTimeMs ?? nowMs,
      ),
    );
    // Strava's export does not say which gear is retired.
    const isRetired = item.retired ?? Math.min(latestMs, nowMs) - lastMs > MAX_IDLE_MS;
    const lastDayMs = item.endDate ? getDayStartMs(item.endDate, clock.getUtcOffsetS) - 1 : lastMs;
    const endMs = Math.min(lastDayMs + MILLISECONDS_PER_DAY, nowMs);
    return {
      ...item,
      ...resolveKind(item, drafts),
      startDate: item.startDate ?? getLocalDate(clock, Math.min(firstMs, endMs)),
      retiredAtMs: isRetired ? endMs : null,
    };
  }
  return separateNames(equipment.map(resolveItem));
}
