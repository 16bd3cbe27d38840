import { compareTexts } from '../collections.js';
import { getValue } from '../records/fields.js';
import { listImports } from '../records/liveness.js';
import { sourceType } from './sourceType.js';

/** The totals of a manual entry. */
export const ENTRY_TOTAL_NAMES = ['durationS', 'distanceM', 'ascentM', 'avgHr'];

export const isManualEntry = ({ source, pointCount }) => source === 'manual' && pointCount === 0;

// Editing a manual entry changes what it says, and so never overrides what a device measured.
function applyEntryEdits(record, measurement) {
  const start = getValue(record, 'entryStart');
  const editedNames = ENTRY_TOTAL_NAMES.filter(name => getValue(record, `entry:${name}`));
  if (!start && editedNames.length === 0) return measurement;
  const deviceTotals = { ...measurement.deviceTotals };
  for (const name of editedNames) deviceTotals[name] = getValue(record, `entry:${name}`).value;
  const durationS = deviceTotals.durationS ?? measurement.summary.durationS;
  const totals = { elapsedS: durationS, durationS, distanceM: deviceTotals.distanceM ?? 0 };
  return { ...measurement, ...start, deviceTotals, summary: { ...measurement.summary, ...totals } };
}

/**
 * A source record with what its fields amount to. `measurement` is null once it is purged, and
 * `identity` is null too while only other fields have arrived.
 */
export function describeSource(record) {
  const identity = getValue(record, 'identity');
  const measurement = identity && getValue(record, 'measurement');
  const imports = listImports(record);
  return {
    id: record.id,
    fields: record.fields,
    identity,
    measurement:
      measurement && isManualEntry(measurement)
        ? applyEntryEdits(record, measurement)
        : measurement,
    imports,
    importedAtMs: Math.min(...imports.map(({ importedAtMs }) => importedAtMs)),
    isLive: sourceType.isLive(record),
  };
}

/** Whether the user deleted the source, as opposed to undoing its import. */
export const isDeletedSource = ({ isLive, imports }) =>
  !isLive && imports.some(({ deletion }) => deletion && !deletion.isRevocable);

export const compareImportOrder = (a, b) =>
  a.importedAtMs - b.importedAtMs || compareTexts(a.id, b.id);

/** `{startMs, endMs}` of a source's measurement. */
export const getPeriod = ({ startTimeMs, summary }) => ({
  startMs: startTimeMs,
  endMs: startTimeMs + summary.elapsedS * 1000,
});

export const getSampleCount = ({ sampleCounts }, seriesName) =>
  sampleCounts.find(([name]) => name === seriesName)?.[1] ?? 0;
