// Translates changes to an activity into values for the fields of its sources.
import { isEqual } from 'es-toolkit/predicate';
import { getTagKey, normalizeTags } from '../activity/tags.js';
import { isPoolSwim, pickSportFields } from '../constants/sports.js';
import { listRuleTags } from '../equipment/equipmentRules.js';
import { hashTexts } from '../formats/createContentHasher.js';
import { getValue, listEntries } from '../records/fields.js';
import { ENTRY_TOTAL_NAMES, isManualEntry } from './describeSource.js';
import { CORRECTION_NAMES, getNotes, getTags } from './deriveActivity.js';
import { buildEquipmentValues, planEquipmentAdaptation } from './equipmentEdits.js';

const PLAIN_NAMES = ['title', 'place', 'rpe', 'race'];
const KIND_NAMES = ['sport', 'subSport', 'customSportName', 'isIndoor'];
const TAG_PREFIX = 'tag:';

/** The values that make the fields `<prefix><key>` of `record` equal `entries`, `[key, value]`. */
function replaceEntries(record, prefix, entries) {
  const clearedValues = new Map(listEntries(record, prefix));
  const values = {};
  for (const [key, value] of entries) {
    if (value !== clearedValues.get(key)) values[prefix + key] = value;
    clearedValues.delete(key);
  }
  for (const key of clearedValues.keys()) values[prefix + key] = null;
  return values;
}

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
    Object.assign(values, replaceEntries(record, TAG_PREFIX, entries));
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

/** Adds to `edits` the sport and setting that `changes` choose, and returns those that then apply. */
function addKindEdits(edits, kind, changes) {
  const getNextValue = name => (changes[name] === undefined ? kind : changes)[name];
  const sport = pickSportFields({
    sport: getNextValue('sport'),
    subSport: getNextValue('subSport'),
    customSportName: getNextValue('customSportName'),
  });
  const isConfirmed = changes.sport !== undefined && kind.isSportGuessed;
  if (isConfirmed || !isEqual(sport, pickSportFields(kind))) edits.sport = sport;
  const isIndoor = getNextValue('isIndoor');
  if (isIndoor !== kind.isIndoor) edits.isIndoor = isIndoor;
  return { ...sport, isIndoor: isIndoor || isPoolSwim(sport) };
}

/**
 * Returns `planEdit(part, changes)`, which gives the `edits` and any `automaticValues` that apply `changes`,
 * named as in describeActivity, to a part from listActivityParts. Unless `changes` has `equipmentIds`,
 * they follow the rules of `equipmentItems`.
 */
export function createEditPlanner(equipmentItems) {
  const ruleTagNames = listRuleTags(equipmentItems).map(tag => TAG_PREFIX + getTagKey(tag));

  return function planEdit(part, changes) {
    const { record, recipe } = part;
    const hasChange = name => changes[name] !== undefined;
    const edits = buildDescriptionValues(record, changes);
    if (isEntryPart(part)) Object.assign(edits, buildEntryValues(changes));
    else if (CORRECTION_NAMES.some(hasChange))
      Object.assign(edits, buildCorrectionValues(changes, recipe.cuts));
    const kind = KIND_NAMES.some(hasChange) ? addKindEdits(edits, recipe.kind, changes) : null;

    if (changes.equipmentIds) {
      Object.assign(edits, buildEquipmentValues(record, changes.equipmentIds, equipmentItems));
      return { edits };
    }
    const affectsRules =
      (kind && KIND_NAMES.some(name => kind[name] !== recipe.kind[name])) ||
      ruleTagNames.some(name => name in edits);
    if (!affectsRules) return { edits };
    const conditions = { ...kind, tags: changes.tags ?? getTags(record) };
    const adaptation = planEquipmentAdaptation(part, conditions, equipmentItems);
    return { ...adaptation, edits: { ...edits, ...adaptation.edits } };
  };
}
