import {
  areSeparateEntries,
  findDuplicateReason,
  listDuplicateKeys,
  toMatchProfile,
} from '../activity/duplicates.js';
import { appendToGroup, compareTexts } from '../collections.js';
import { getEditTimeMs, getValue } from '../records/fields.js';
import { compareImportOrder } from './describeSource.js';

export const LINK_PREFIX = 'link:';

const profilesBySource = new WeakMap();

function getProfile(source) {
  if (!profilesBySource.has(source)) {
    const profile = toMatchProfile(source);
    const linkedIds = Object.keys(source.fields)
      .filter(name => name.startsWith(LINK_PREFIX) && getValue(source, name) === 'same')
      .map(name => name.slice(LINK_PREFIX.length));
    profile.matchKeys = [source.id, ...linkedIds, ...listDuplicateKeys(profile)];
    profilesBySource.set(source, profile);
  }
  return profilesBySource.get(source);
}

/** Two sources can match only if they share one of these. The first is the source's id. */
export const listMatchKeys = source => (source.identity ? getProfile(source).matchKeys : []);

/** `{value, isEdit}` of the link between two sources. Either can hold it, and the later edit counts. */
function resolveLink(a, b) {
  const readLink = (source, other) => ({
    value: getValue(source, LINK_PREFIX + other.id) ?? '',
    editTimeMs: getEditTimeMs(source, LINK_PREFIX + other.id),
  });
  const [link, otherLink] = [readLink(a, b), readLink(b, a)];
  const order = link.editTimeMs - otherLink.editTimeMs || compareTexts(link.value, otherLink.value);
  const { value, editTimeMs } = order >= 0 ? link : otherLink;
  return { value, isEdit: editTimeMs !== null };
}

// Release 1 merged fewer pairs by itself. What it showed as two activities stays two.
function wereSeparateInRelease1(a, b, reason) {
  const isOwnEntry = ({ identity }) => identity.source === 'manual' && !identity.originKeys.length;
  const isIdleRecording = ({ identity }) => identity.source === 'recorded' && !identity.distanceM;
  return (
    a.measurement?.isMigrated &&
    b.measurement?.isMigrated &&
    reason !== 'same_source' &&
    (reason === 'recorded_twice' || [a, b].some(isOwnEntry) || [a, b].some(isIdleRecording))
  );
}

/** Why two sources are one activity: `merged` by the user, `linked`, a duplicate rule, or null. */
export function findMatchReason(a, b) {
  const { value, isEdit } = resolveLink(a, b);
  if (value === 'distinct') return null;
  if (value === 'same' && !isEdit) return 'linked';
  const reason = findDuplicateReason(getProfile(a), getProfile(b));
  if (value === 'same') return reason ?? 'merged';
  return wereSeparateInRelease1(a, b, reason) ? null : reason;
}

/** Finds among the sources that it has been given those that match another. */
export function createSourceIndex(sources = []) {
  const idsByKey = new Map();
  const sourcesById = new Map();

  /** Replaces any earlier version of `source`. */
  function addSource(source) {
    sourcesById.set(source.id, source);
    for (const key of listMatchKeys(source)) appendToGroup(idsByKey, key, source.id);
  }

  const listSources = keys =>
    [...new Set(keys.flatMap(key => idsByKey.get(key) ?? []))].map(id => sourcesById.get(id));

  /** `[{source, other, reason}]`. */
  const listMatches = source =>
    listSources(listMatchKeys(source)).flatMap(other => {
      const reason = other.id !== source.id && findMatchReason(source, other);
      return reason ? { source, other, reason } : [];
    });

  sources.forEach(addSource);
  return { addSource, listSources, listMatches };
}

function areLegsOfOneEvent(
  { measurement: { multisport } },
  { measurement: { multisport: other } },
) {
  return multisport && multisport.key === other?.key && multisport.legIndex !== other.legIndex;
}

/** Whether a third source would otherwise unite two that must stay apart. */
function hasDistinctPair(group, otherGroup) {
  const hasTrack = [...group, ...otherGroup].some(({ measurement }) => measurement.pointCount > 0);
  return group.some(a =>
    otherGroup.some(b => {
      const { value } = resolveLink(a, b);
      if (value) return value === 'distinct';
      return (
        areLegsOfOneEvent(a, b) || (!hasTrack && areSeparateEntries(getProfile(a), getProfile(b)))
      );
    }),
  );
}

const isLink = ({ source, other }) => resolveLink(source, other).value === 'same';

/**
 * Divides sources that have a measurement into activities. Those that are not live are grouped
 * among themselves, for Recently deleted. A group's first source was imported first.
 */
export function groupSources(sources) {
  const matches = sources
    .flatMap(createSourceIndex(sources).listMatches)
    .filter(({ source, other }) => source.id < other.id && source.isLive === other.isLive)
    .sort(
      (a, b) =>
        isLink(b) - isLink(a) ||
        compareTexts(a.source.id, b.source.id) ||
        compareTexts(a.other.id, b.other.id),
    );
  const groupsBySource = new Map(sources.map(source => [source, [source]]));
  for (const { source, other } of matches) {
    const [group, otherGroup] = [groupsBySource.get(source), groupsBySource.get(other)];
    if (group === otherGroup || hasDistinctPair(group, otherGroup)) continue;
    group.push(...otherGroup);
    for (const member of otherGroup) groupsBySource.set(member, group);
  }
  return [...new Set(groupsBySource.values())].map(group => group.sort(compareImportOrder));
}

/**
 * Divides a group into what the user knows as its sources: a file with the archive's row for it,
 * or all readings of one origin, count as one and are never separated.
 */
export function listOrigins(group) {
  const isSameOrigin = (a, b) => ['linked', 'same_source'].includes(findMatchReason(a, b));
  return group.reduce((origins, source) => {
    const related = origins.filter(origin => origin.some(other => isSameOrigin(source, other)));
    const united = [...related.flat(), source];
    return related.length === 0
      ? [...origins, united]
      : origins.flatMap(origin => {
          if (origin === related[0]) return [united];
          return related.includes(origin) ? [] : [origin];
        });
  }, []);
}
