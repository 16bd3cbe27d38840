// An account export is `{entryTypes, readContents(archive)}`. An entry has the type whose `pattern`
// matches its name. Where several do, their `matchesHead(head)` decides. A type with `isList`, a
// list of activities, is recognised by its head under any name.
import { appendToGroup, groupBy } from '../collections.js';
import { MILLISECONDS_PER_HOUR } from '../constants/time.js';
import { assertCount } from '../formats/fileLimits.js';
import { getReadingDate, hasPlausibleValue } from '../health/dailySamples.js';
import { LapwingError } from '../LapwingError.js';
import { readHead } from './entryText.js';
import { fitbitExport } from './exports/fitbitExport.js';
import { garminExport } from './exports/garminExport.js';
import { polarExport } from './exports/polarExport.js';
import { stravaExport } from './exports/stravaExport.js';
import { withingsExport } from './exports/withingsExport.js';
import { Listing } from './Listing.js';
import { createValueError } from './rowErrors.js';
import { identifyUnreadCsv, identifyUnreadJson, identifyUnreadXml } from './unreadTables.js';

const ACCOUNT_EXPORTS = [stravaExport, garminExport, polarExport, withingsExport, fitbitExport];
const ENTRY_TYPES = ACCOUNT_EXPORTS.flatMap(({ entryTypes }) => entryTypes);

const MAX_LISTING_COUNT = 100_000;
const MAX_EQUIPMENT_COUNT = 1000;
const MAX_READING_COUNT = 500_000;
// An export can have a file for each day and measure. These many show what all of one name hold.
const FAMILY_SAMPLE_COUNT = 3;

// The first match wins. An entry that matches none is "unknown", and its content decides.
const ENTRY_KIND_PATTERNS = [
  ['hidden', /(^|\/)(__MACOSX\/|\.[^/]*$)/],
  ['archive', /\.zip$/i],
  ['activity', /\.(fit|gpx|tcx)(\.gz)?$/i],
  ['table', /\.([ct]sv|json)$|(activit|workout|training|exercis)[^/]*\.(xlsx?|ods|numbers)$/i],
  ['unrelated', /\.(jpe?g|png|gif|heic|webp|mp4|mov|pdf|html?)$/i],
];

// What browsers and file managers add to the name of a second copy.
const COPY_SUFFIX_PATTERN = /( ?\(\d+\)|( -)? copy( \d+)?| \d)+(?=\.\w+$)/i;

export const getEntryKind = entryName =>
  ENTRY_KIND_PATTERNS.find(([, pattern]) => pattern.test(entryName))?.[0] ?? 'unknown';

/** Whether readAccountExports needs the entry. */
export const mayHoldExportData = entryName =>
  getEntryKind(entryName) === 'table' || /(^|\/)[^./][^/]*\.xml$/i.test(entryName);

const getFamilyKey = ({ name }) => name.replace(/[\da-f-]*\d[\da-f-]*/gi, '');

function listNamedTypes({ name }) {
  const plainName = name.replace(COPY_SUFFIX_PATTERN, '');
  return ENTRY_TYPES.filter(({ pattern }) => pattern.test(plainName));
}

function identifyUnreadEntry({ name }, head, hasExport) {
  if (/\.xml$/i.test(name)) return identifyUnreadXml(head);
  if (/\.[ct]sv$/i.test(name)) return identifyUnreadCsv(head, hasExport);
  // The plans, records and daily summaries of a known export have the keys of a workout too.
  if (/\.json$/i.test(name)) return !hasExport && identifyUnreadJson(head);
  return 'unread_table';
}

/**
 * Resolves a Map from each recognised entry to its type. An entry that holds workouts or health
 * values in a layout that no export reads is reported, and has the type null.
 */
async function identifyEntries(entries, { catchFailure, yieldIfDue }) {
  const typesByEntry = new Map();
  const unnamedEntries = [];
  let hasExport = false;

  async function identifyByHead(entry, namedTypes) {
    const head = await readHead(entry);
    const type = ENTRY_TYPES.find(
      candidate =>
        (candidate.isList || namedTypes.includes(candidate)) && candidate.matchesHead(head),
    );
    const layoutCode = namedTypes.length > 0 && (head.trim() ? 'unknown_layout' : 'empty_file');
    const code = !type && (identifyUnreadEntry(entry, head, hasExport) || layoutCode);
    if (type || code) typesByEntry.set(entry, type ?? null);
    if (code) throw new LapwingError(code, `No export reads the layout of ${entry.name}`);
  }

  for (const entry of entries) {
    const namedTypes = listNamedTypes(entry);
    const type = namedTypes.length === 1 ? namedTypes[0] : null;
    if (namedTypes.length === 0) unnamedEntries.push(entry);
    else typesByEntry.set(entry, type);
    if (namedTypes.length > 0 && !type)
      await catchFailure(entry, () => identifyByHead(entry, namedTypes));
    hasExport ||= Boolean(typesByEntry.get(entry));
    await yieldIfDue();
  }
  for (const family of groupBy(unnamedEntries, getFamilyKey).values()) {
    let isRelevant = false;
    for (const [index, entry] of family.entries()) {
      if (index === FAMILY_SAMPLE_COUNT && !isRelevant) break;
      const isIgnored = () => !typesByEntry.has(entry);
      await catchFailure(entry, () => identifyByHead(entry, []), isIgnored);
      isRelevant ||= typesByEntry.has(entry);
    }
  }
  return typesByEntry;
}

/**
 * Reads the account exports among `entries`. Resolves their `listings`, their `equipment` (see
 * exportEquipment.js), `readingsByMonth`, to which building a listing's drafts may add, and the
 * `knownEntries`, which are those that were read or reported.
 *
 * `host.catchFailure(entry, operation, isIgnored)` awaits `operation` and reports its error, and
 * `host.getUtcOffsetS(timeMs)` is the device's offset.
 */
export async function readAccountExports(entries, host) {
  const { catchFailure, yieldIfDue, getUtcOffsetS } = host;
  const typesByEntry = await identifyEntries(entries, host);
  const knownEntries = [...typesByEntry.keys()];
  const entriesByType = groupBy(knownEntries, entry => typesByEntry.get(entry));
  const contents = { listings: [], equipment: [], readingsByMonth: new Map(), knownEntries };
  const reportedEntries = new Set();
  let readingCount = 0;

  const archive = {
    getUtcOffsetS,
    yieldIfDue,
    listEntries: type => entriesByType.get(type) ?? [],

    /** Awaits `operation`. An entry that is read repeatedly is reported once. */
    readEntry(entry, operation) {
      const isReported = () => reportedEntries.has(entry) || !reportedEntries.add(entry);
      return catchFailure(entry, () => operation(entry), isReported);
    },

    async readEntries(type, operation) {
      for (const entry of archive.listEntries(type)) await archive.readEntry(entry, operation);
    },

    /** Returns the listing of a row, which `fillListing(listing)` fills. Its error is the listing's. */
    addListing(entry, rowNumber, fillListing) {
      const listing = new Listing(entry, rowNumber);
      assertCount('too_many_rows', 'listingCount', contents.listings.length + 1, MAX_LISTING_COUNT);
      contents.listings.push(listing);
      if (!fillListing) return listing;
      listing.tryReading(() => fillListing(listing), listing.addError);
      listing.checkDraft();
      return listing;
    },

    /** For the listings of activities that another listing stands for. */
    removeListings(listings) {
      contents.listings = contents.listings.filter(listing => !listings.has(listing));
    },

    addEquipment(item) {
      const itemCount = contents.equipment.length + 1;
      assertCount('too_much_equipment', 'itemCount', itemCount, MAX_EQUIPMENT_COUNT);
      contents.equipment.push(item);
      return item;
    },

    /** Services write 0 for a day without a value. Any other implausible value throws. */
    addReading(reading) {
      if (!reading) return;
      const { type, startMs, endMs } = reading;
      const value = type === 'sleepH' ? (endMs - startMs) / MILLISECONDS_PER_HOUR : reading.value;
      if (!value) return;
      if (!hasPlausibleValue({ type, value })) throw createValueError('impossible_value', value);
      assertCount('too_many_rows', 'readingCount', ++readingCount, MAX_READING_COUNT);
      const month = getReadingDate(reading, getUtcOffsetS).slice(0, 7);
      appendToGroup(contents.readingsByMonth, month, reading);
    },
  };
  for (const { readContents } of ACCOUNT_EXPORTS) await readContents(archive);
  return contents;
}
