// A listing is what an account export says about one activity:
//   name           the file, entry or row, for the result line
//   fields         draft fields that take precedence over those of the activity's file
//   deviceTotals   what the service showed, for a file that has no totals of its own
//   fileName       the base name of that file, if the export gives it
//   startTimeMs    matches a file otherwise, unless `isManual`
//   equipment      items of the export's equipment list
//   buildDrafts    gives the drafts when no file matches; receives the Map of matched listings
//                  to the distances of their activities
import { pick } from 'es-toolkit/object';
import { START_TOLERANCE_MS } from '../activity/duplicates.js';
import { groupBy } from '../collections.js';
import { appendWithinLimit } from '../formats/fileLimits.js';

const MAX_LISTING_COUNT = 100_000;

const LISTED_TOTAL_NAMES = ['distanceM', 'ascentM', 'descentM', 'calories'];
const ELAPSED_TIME_TOLERANCE = 0.02;

export const addListing = (listings, listing) =>
  appendWithinLimit(listings, listing, MAX_LISTING_COUNT);

/** The lower-case base name without ".gz", which stays the same when the user repacks an export. */
const getFileKey = path => path.split(/[\\/]/).pop().toLowerCase().replace(/\.gz$/, '');

const getTimeBucket = timeMs => Math.floor(timeMs / START_TOLERANCE_MS);

/** Returns `findListing(entryName, drafts, draft)`, which gives each listing at most once. */
export function createListingMatcher(listings) {
  const listingsByKey = groupBy(listings, ({ fileName, startTimeMs }) =>
    fileName ? getFileKey(fileName) : getTimeBucket(startTimeMs),
  );
  const takenListings = new Set();
  const listCandidates = (...keys) =>
    keys
      .flatMap(key => listingsByKey.get(key) ?? [])
      .filter(listing => !takenListings.has(listing));

  return function findListing(entryName, drafts, { startTimeMs }) {
    const bucket = getTimeBucket(startTimeMs);
    const getOffsetMs = listing => Math.abs(listing.startTimeMs - startTimeMs);
    const namedListings = listCandidates(getFileKey(entryName));
    // The legs of a multisport file share its name, so their start times tell them apart.
    const [listing] =
      drafts.length === 1 && namedListings.length > 0
        ? namedListings
        : [...namedListings, ...listCandidates(bucket - 1, bucket, bucket + 1)]
            .filter(
              candidate => !candidate.isManual && getOffsetMs(candidate) <= START_TOLERANCE_MS,
            )
            .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
    takenListings.add(listing);
    return listing;
  };
}

/** A listed sport replaces the file's, whose sub-sport stays if the two agree. */
export function applyListedFields(draft, { sport: listedSport, subSport, isIndoor, ...fields }) {
  const sport = listedSport ?? draft.sport;
  const fileSport = sport === draft.sport ? draft : {};
  return {
    ...draft,
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => (value ?? '') !== '')),
    sport,
    subSport: subSport ?? fileSport.subSport,
    isSportGuessed: Boolean(draft.isSportGuessed && !listedSport),
    isIndoor: Boolean(isIndoor || draft.isIndoor),
  };
}

/** Fills the totals that a file lacks, unless the listed ones are of a cropped or longer period. */
function completeTotals(fileTotals, listedTotals) {
  const timeRatio = listedTotals?.elapsedS / fileTotals?.elapsedS;
  if (!(Math.abs(timeRatio - 1) <= ELAPSED_TIME_TOLERANCE)) return fileTotals;
  const names = LISTED_TOTAL_NAMES.filter(name => !fileTotals[name] && listedTotals[name]);
  return { ...fileTotals, ...pick(listedTotals, names) };
}

export function applyListing(draft, { fields = {}, equipment = [], deviceTotals } = {}) {
  const equipmentIds = equipment.flatMap(({ id }) => id ?? []);
  return {
    ...applyListedFields(draft, fields),
    deviceTotals: completeTotals(draft.deviceTotals, deviceTotals),
    equipmentIds: equipmentIds.length > 0 ? equipmentIds : null,
  };
}
