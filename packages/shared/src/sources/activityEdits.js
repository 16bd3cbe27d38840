// Translates changes to an activity into values for the fields of its sources.
import { difference } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { getTagKey, normalizeTags } from '../activity/tags.js';
import { toLocalDate } from '../calc/localTime.js';
import { isPoolSwim, pickSportFields } from '../constants/sports.js';
import { adaptEquipmentIds, getActivityKind } from '../equipment/defaultEquipment.js';
import { EQUIPMENT_TYPE_DEFINITIONS, EQUIPMENT_TYPES } from '../equipment/equipmentTypes.js';
import { hashTexts } from '../formats/createContentHasher.js';
import { getEditTimeMs, getValue } from '../records/fields.js';
import { ENTRY_TOTAL_NAMES, isManualEntry } from './describeSource.js';
import { CORRECTION_NAMES, getEquipmentIds, getNotes, listEntries } from './deriveActivity.js';

const PLAIN_NAMES = ['title', 'place', 'rpe', 'race'];

/** The values that make the fields `<prefix><key>` of `record` equal `entries`, `[key, value]`. */
function replaceEntries(record, prefix, entries) {
  const clearedEntries = listEntries(record, prefix).map(([key]) => [key, null]);
  return Object.fromEntries(
    [...new Map([...clearedEntries, ...entries])]
      .map(([key, value]) => [prefix + key, value])
      .filter(([name, value]) => value !== getValue(record, name)),
  );
}

/**
 * An activity has one pair of shoes, bike and trainer, so their slot is the type, and choices on two
 * devices replace each other. Any other of `equipmentIds` has its id as its slot.
 */
export function buildEquipmentValues(record, equipmentIds, items) {
  const slots = new Map(
    listEntries(record, 'equipment:').filter(([, id]) => equipmentIds.includes(id)),
  );
  for (const id of difference(equipmentIds, [...slots.values()])) {
    const type = items.find(item => item.id === id)?.type;
    slots.set(EQUIPMENT_TYPE_DEFINITIONS[type]?.isExclusive && !slots.has(type) ? type : id, id);
  }
  return replaceEntries(record, 'equipment:', slots);
}

export const NO_EXCLUSIVE_EQUIPMENT = Object.fromEntries(
  EQUIPMENT_TYPES.filter(type => EQUIPMENT_TYPE_DEFINITIONS[type].isExclusive).map(type => [
    `equipment:${type}`,
    null,
  ]),
);

/** The values for those of `changes` that describe an activity and differ from what `record` has. */
export function buildDescriptionValues(record, changes) {
  const values = {};
  for (const name of PLAIN_NAMES) {
    const value = changes[name] === '' ? null : changes[name];
    if (value !== undefined && !isEqual(value, getValue(record, name))) values[name] = value;
  }
  const { notes, tags } = changes;
  // Equal texts share a key, so a note that was cleared stays cleared when another copy brings it.
  if (notes !== undefined && notes !== getNotes(record))
    Object.assign(
      values,
      replaceEntries(record, 'note:', notes ? [[hashTexts([notes]), notes]] : []),
    );
  if (tags) {
    const entries = normalizeTags(tags).map(tag => [getTagKey(tag), tag]);
    Object.assign(values, replaceEntries(record, 'tag:', entries));
  }
  return values;
}

function buildEntryValues({ startTimeMs, utcOffsetS, ...changes }) {
  const names = ENTRY_TOTAL_NAMES.filter(name => changes[name] !== undefined);
  return {
    ...Object.fromEntries(names.map(name => [`entry:${name}`, { value: changes[name] }])),
    ...(startTimeMs && { entryStart: { startTimeMs, utcOffsetS } }),
  };
}

/** `changes` replace the totals that were measured with `cuts` removed. Null restores one. */
export function buildCorrectionValues(changes, cuts) {
  const toCorrection = name => ({
    value: changes[name],
    cuts,
    ...(name === 'startTimeMs' && { utcOffsetS: changes.utcOffsetS }),
  });
  return Object.fromEntries(
    CORRECTION_NAMES.filter(name => changes[name] !== undefined).map(name => [
      name,
      changes[name] === null ? null : toCorrection(name),
    ]),
  );
}

/** Whether the part's totals are what the user typed, so that an edit changes the entry itself. */
export const isEntryPart = ({ recipe: { sources, plan, cuts } }) =>
  sources.every(({ measurement }) => isManualEntry(measurement)) &&
  !(plan?.timelineIds.length > 1) &&
  cuts.length === 0;

/** The equipment values that follow from correcting the part's kind to `nextKind`. */
function adaptEquipment({ record, recipe: { kind, sources } }, nextKind, items) {
  if (getActivityKind(nextKind) === getActivityKind(kind)) return {};
  const { startTimeMs, summary } = sources[0].measurement;
  const localDate = toLocalDate(startTimeMs, summary.utcOffsetS);
  const activity = { ...kind, startTimeMs, localDate, equipmentIds: getEquipmentIds(record) };
  return buildEquipmentValues(record, adaptEquipmentIds(items, activity, nextKind), items);
}

/**
 * Returns the `edits` and `automaticValues` that apply `changes`, named as in describeActivity, to a
 * part from listActivityParts. Unless `changes` has `equipmentIds`, they follow a change of kind.
 */
export function planActivityEdit(part, changes, equipmentItems) {
  const { record, recipe } = part;
  const edits = {
    ...buildDescriptionValues(record, changes),
    ...(isEntryPart(part)
      ? buildEntryValues(changes)
      : buildCorrectionValues(changes, recipe.cuts)),
  };
  const getNextValue = name => (changes[name] === undefined ? recipe.kind : changes)[name];
  const sport = pickSportFields({
    sport: getNextValue('sport'),
    subSport: getNextValue('subSport'),
    customSportName: getNextValue('customSportName'),
  });
  const isConfirmed = changes.sport !== undefined && recipe.kind.isSportGuessed;
  if (isConfirmed || Object.keys(sport).some(name => sport[name] !== recipe.kind[name]))
    edits.sport = sport;
  const isIndoor = getNextValue('isIndoor');
  if (isIndoor !== recipe.kind.isIndoor) edits.isIndoor = isIndoor;

  const automaticValues = {};
  const equipmentValues = changes.equipmentIds
    ? buildEquipmentValues(record, changes.equipmentIds, equipmentItems)
    : adaptEquipment(
        part,
        { sport: sport.sport, isIndoor: isIndoor || isPoolSwim(sport) },
        equipmentItems,
      );
  for (const [name, value] of Object.entries(equipmentValues)) {
    const isChosen = changes.equipmentIds || getEditTimeMs(record, name) !== null;
    (isChosen ? edits : automaticValues)[name] = value;
  }
  return { edits, automaticValues };
}
