import { minBy } from 'es-toolkit/array';
import { START_TOLERANCE_MS } from '../activity/duplicates.js';
import { appendToGroup } from '../collections.js';
import { SECONDS_PER_HOUR } from '../constants/time.js';
import { formatLabel } from '../formats/labels.js';
import { findListedCorrections, getFileTotals } from './listedCorrections.js';

// A file can start this far from a listing whose totals are close to its own.
const MAX_START_SHIFT_MS = SECONDS_PER_HOUR * 1000;
const TOTALS_TOLERANCE = 0.02;

const GENERIC_SPORT_PATTERN =
  /^(other|uncategorized|workout|training|entrenamiento|entraînement|allenamento|treino|treinamento|тренировка|ワークアウト)$/i;

/** The lower-case base name without ".gz", which stays the same when the user repacks an export. */
const getFileKey = path => path.split(/[\\/]/).pop().toLowerCase().replace(/\.gz$/, '');

const getTimeBucket = timeMs => Math.floor(timeMs / MAX_START_SHIFT_MS);

/**
 * The device's own totals, which stay the same when the user corrects the date of a wrong clock.
 * A distance in whole metres may have been typed, and identifies nothing.
 */
const getTotalsKey = ({ deviceTotals: { distanceM, durationS } = {} }) =>
  distanceM > 0 && durationS > 0 && distanceM % 1 !== 0
    ? `${distanceM.toFixed(2)} m ${durationS.toFixed(0)} s`
    : null;

const isClose = (value, other) =>
  Math.abs(value - other) <= TOTALS_TOLERANCE * Math.max(value, other);

function haveSameTotals({ deviceTotals: listed }, fileDraft) {
  const file = getFileTotals(fileDraft);
  const haveSameTime = [listed.elapsedS, listed.durationS].some(
    timeS => timeS > 0 && (isClose(timeS, file.elapsedS) || isClose(timeS, file.durationS)),
  );
  return haveSameTime && isClose(listed.distanceM ?? 0, file.distanceM);
}

/** Finds the listing of each file. No listing is returned twice. */
export function createListingMatcher() {
  const listingsByKey = new Map();
  const matchedListings = new Set();
  const listCandidates = (...keys) =>
    keys
      .flatMap(key => listingsByKey.get(key) ?? [])
      .filter(listing => !matchedListings.has(listing));

  function addListing(listing) {
    const { fileName, matchesByTime, draft } = listing;
    if (listing.skipReason || !(fileName || (matchesByTime && draft.startTimeMs))) return;
    const key = fileName ? getFileKey(fileName) : getTimeBucket(draft.startTimeMs);
    appendToGroup(listingsByKey, key, listing);
    const totalsKey = listing.copiesDeviceTotals && getTotalsKey(draft);
    if (totalsKey) appendToGroup(listingsByKey, totalsKey, listing);
  }

  function findListing(namedListings, fileDraft, isOnlyDraft) {
    const bucket = getTimeBucket(fileDraft.startTimeMs);
    const getShiftMs = ({ draft }) => Math.abs((draft.startTimeMs ?? 0) - fileDraft.startTimeMs);
    if (isOnlyDraft && namedListings.length > 0) return minBy(namedListings, getShiftMs);
    // The legs of a multisport file share its name, so their start times tell them apart.
    const candidates = [...namedListings, ...listCandidates(bucket - 1, bucket, bucket + 1)];
    const isMatch = listing =>
      getShiftMs(listing) <= START_TOLERANCE_MS ||
      (getShiftMs(listing) <= MAX_START_SHIFT_MS && haveSameTotals(listing.draft, fileDraft));
    return minBy(
      [...candidates.filter(isMatch), ...listCandidates(getTotalsKey(fileDraft))],
      getShiftMs,
    );
  }

  return {
    addListing,
    listNamedListings: entryName => listCandidates(getFileKey(entryName)),

    /** The listing of each of a file's drafts, or undefined. */
    matchFile: (entryName, fileDrafts) =>
      fileDrafts.map(fileDraft => {
        const namedListings = listCandidates(getFileKey(entryName));
        const listing = findListing(namedListings, fileDraft, fileDrafts.length === 1);
        matchedListings.add(listing);
        return listing;
      }),
  };
}

/** Completes one of a listing's drafts. An unknown sport is kept under its own name. */
export function toListedDraft({ equipment, unknownSportName }, draft) {
  const equipmentIds = equipment.flatMap(({ id }) => id ?? []);
  const isNamed = unknownSportName && !GENERIC_SPORT_PATTERN.test(unknownSportName);
  return {
    sport: 'other',
    ...(isNamed && { subSport: 'custom', customSportName: formatLabel(unknownSportName) }),
    ...draft,
    isListing: true,
    equipmentIds: equipmentIds.length > 0 ? equipmentIds : null,
  };
}

/** The draft of a listing whose activity is `fileDraft`. */
export function toLinkedDraft(listing, fileDraft) {
  const { draft, equipment } = listing;
  const unknownSportName =
    fileDraft.sport === 'other' && !fileDraft.subSport && listing.unknownSportName;
  return toListedDraft(
    { equipment, unknownSportName },
    {
      ...draft,
      source: 'file',
      sourceId: draft.sourceId ?? `listing:${fileDraft.sourceId}`,
      startTimeMs: draft.startTimeMs ?? fileDraft.startTimeMs,
      linkedSourceIds: [fileDraft.sourceId],
      // A damaged row must not change what the file has measured.
      corrections: listing.error ? {} : findListedCorrections(draft, fileDraft, listing),
    },
  );
}
