// Blanks, renames or damages one cell, column or entry of an export. The import must give the clean
// result, or say what it left out.
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildZip } from '../../support/buildZip.js';
import { createImportHarness } from '../../support/import/createImportHarness.js';
import { formatEntries, SAMPLE_EXPORTS } from '../../support/import/sampleExports.js';

const { FUZZ_SEED = 1, FUZZ_RUN_COUNT = 16 } = process.env;

// This replaces a cell after the CSV has been quoted.
const RAW_MARK = '@raw@';
const DAMAGED_VALUES = ['x?y', '12x4', '1e308', '-5', `${RAW_MARK}"`, `${RAW_MARK}1,1`];

// Real exports often lack these, so no reader can tell that one was removed. Only the named fact may
// then differ.
const FACTS_BY_OPTIONAL_FIELD = {
  strava: { 'Activity Gear': 'equipment', 'Shoe Name': 'equipment' },
  garmin: {
    gearActivityDTOs: 'equipment',
    7: 'equipment',
    weight: 'weight',
    currentDayRestingHeartRate: 'restHr',
  },
  withings: { 'Gewicht (kg)': 'weight' },
  fitbit: {
    tracker_total_distance_mm: 'distanceM',
    'average heart rate variability milliseconds': 'hrv',
  },
  polar: { distance: 'distanceM', timezoneOffset: 'startTimeMs' },
};
// Any text is a valid name, and the import shows it.
const NAME_FIELD_FACTS = [
  [/Gear|^Shoe/, 'equipment'],
  [/^activity.?type$|activity_name|^sport$/i, 'sport'],
];

/** The path of every value below `node`. */
const listPaths = node =>
  typeof node === 'object'
    ? Object.entries(node).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];

function editCopy(root, path, edit) {
  const copy = structuredClone(root);
  edit(
    path.slice(0, -1).reduce((node, key) => node[key], copy),
    path.at(-1),
  );
  return copy;
}

function listValueMutations(root, path, field) {
  const setValue = value => editCopy(root, path, (parent, key) => (parent[key] = value));
  return [
    { label: `blank ${path}`, value: setValue(''), removedField: field },
    ...DAMAGED_VALUES.map(text => ({
      label: `${text} at ${path}`,
      value: setValue(text),
      damagedField: field,
    })),
  ];
}

function listCsvMutations([header, ...rows]) {
  const table = [header, ...rows];
  return header.flatMap((field, index) => [
    ...rows.flatMap((_, rowIndex) => listValueMutations(table, [rowIndex + 1, index], field)),
    ...['', 'Spalte', `${field}.1`].map(name => ({
      label: `rename ${field} to "${name}"`,
      value: table.with(0, header.with(index, name)),
    })),
    {
      label: `blank ${field}`,
      value: [header, ...rows.map(cells => cells.with(index, ''))],
      removedField: field,
    },
  ]);
}

function listJsonMutations(root) {
  function renameKey(parent, key) {
    parent[`${key}X`] = parent[key];
    delete parent[key];
  }
  return listPaths(root).flatMap(path => [
    ...listValueMutations(root, path, path.at(-1)),
    { label: `rename ${path}`, value: editCopy(root, path, renameKey), removedField: path.at(-1) },
  ]);
}

function listMutations(entries) {
  const texts = formatEntries(entries);
  return Object.entries(entries).flatMap(([name, root]) => {
    const { [name]: text, ...otherTexts } = texts;
    const toText = value =>
      formatEntries({ [name]: value })[name].replace(/"@raw@(1,1|")"?"/, '$1');
    const contentMutations = name.endsWith('.csv')
      ? listCsvMutations(root)
      : listJsonMutations(root);
    return [
      ...contentMutations.map(({ value, ...mutation }) => ({ ...mutation, text: toText(value) })),
      { label: 'empty', text: '' },
      { label: 'overwrite', text: '\0'.repeat(text.length) },
      { label: 'halve', text: text.slice(0, text.length * 0.6) },
      ...[name.toUpperCase(), `old/${name}`, name.replace('.', ' (1).')].map(newName => ({
        label: `rename to ${newName}`,
        text,
        newName,
      })),
    ].map(mutation => ({
      ...mutation,
      label: `${name}: ${mutation.label}`,
      texts: { ...otherTexts, [mutation.newName ?? name]: mutation.text },
    }));
  });
}

async function importTexts(texts) {
  const { services, importContents } = await createImportHarness();
  const result = await importContents({ 'export.zip': await buildZip(texts) });
  const activities = result.activities.toSorted((a, b) => a.startTimeMs - b.startTimeMs);
  const items = await services.equipment.listEquipment();
  const facts = { equipment: items.map(({ usedKm }) => usedKm).sort() };
  for (const name of ['startTimeMs', 'sport', 'distanceM', 'durationS'])
    facts[name] = activities.map(activity => activity[name]);
  for (const { type, date, value } of await services.healthSamples.listSamples({}))
    facts[type] = [date, value];
  return { ...result, facts };
}

it.each(Object.keys(SAMPLE_EXPORTS))(
  'a damaged %s export loses nothing in silence',
  async serviceId => {
    const { entries, listedCount } = SAMPLE_EXPORTS[serviceId];
    const clean = await importTexts(formatEntries(entries));
    expect(clean.files).toMatchObject(
      Array(listedCount).fill({ status: 'imported', reason: null }),
    );

    const allMutations = listMutations(entries);
    const count = Math.min(FUZZ_RUN_COUNT, allMutations.length);
    const subsets = fc.shuffledSubarray(allMutations, { minLength: count, maxLength: count });
    const silentLosses = [];
    for (const mutation of fc.sample(subsets, { seed: Number(FUZZ_SEED), numRuns: 1 })[0]) {
      const { label, texts, removedField, damagedField } = mutation;
      const { files, facts, importedCount, skippedCount, failedCount } = await importTexts(texts);
      const reasons = files.flatMap(({ reason }) => reason ?? []);
      expect(importedCount + skippedCount + failedCount, label).toBe(files.length);
      expect(reasons, label).not.toContain('unexpected');

      const excusedFact =
        FACTS_BY_OPTIONAL_FIELD[serviceId][removedField] ??
        NAME_FIELD_FACTS.find(([pattern]) => pattern.test(damagedField))?.[1];
      const changedFacts = Object.keys(clean.facts).filter(
        name => name !== excusedFact && !isDeepStrictEqual(facts[name], clean.facts[name]),
      );
      if (changedFacts.length > 0 && reasons.length === 0)
        silentLosses.push(`${label}: ${changedFacts}`);
      // One cell of a table costs at most its own row.
      if (/\.csv: .* \d+,\d+$/.test(label))
        expect(importedCount, label).toBeGreaterThanOrEqual(listedCount - 1);
    }
    expect(silentLosses).toEqual([]);
  },
);
