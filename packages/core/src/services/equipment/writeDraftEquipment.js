import { listIds } from '@lapwing/shared/collections.js';
import { isSuitable, suitsSetting } from '@lapwing/shared/equipment/activityKinds.js';
import {
  adaptEquipmentIds,
  replaceRetiredIds,
  selectRuleItems,
} from '@lapwing/shared/equipment/equipmentRules.js';
import {
  getSlot,
  isExclusive,
  keepOnePerSlot,
  SLOT_PREFIX,
} from '@lapwing/shared/equipment/equipmentTypes.js';
import { isRetiredAt } from '@lapwing/shared/equipment/succession.js';
import { createRecord, writeAutomaticFields, writeFields } from '@lapwing/shared/records/fields.js';
import { listActivityParts } from '@lapwing/shared/sources/deriveActivity.js';
import { buildEquipmentValues, describePart } from '@lapwing/shared/sources/equipmentEdits.js';
import { partition, xor } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { writeAutomaticValues } from '../activities/activityEditing.js';
import { isOwnDraft } from '../activities/writeSources.js';

/** The user's choice, which leaves empty every other slot that had something to choose from. */
function buildChoiceValues(part, draft, items) {
  const activity = describePart(part);
  const isUsable = id => items.some(item => item.id === id && suitsSetting(item, activity));
  // A recording's choice can be older than a replacement, or than the switch to outdoors.
  const chosenIds =
    draft.source === 'recorded'
      ? replaceRetiredIds(items, draft.equipmentIds, activity).filter(isUsable)
      : draft.equipmentIds;
  const offeredItems = items.filter(
    item =>
      isExclusive(item) && isSuitable(item, activity) && !isRetiredAt(item, activity.startTimeMs),
  );
  return {
    ...Object.fromEntries(offeredItems.map(item => [SLOT_PREFIX + getSlot(item), null])),
    ...buildEquipmentValues(part.groupRecord, [], items),
    ...buildEquipmentValues(createRecord(part.id), keepOnePerSlot(chosenIds, items), items),
  };
}

/** The rules also see what a further source adds, such as a sub-sport or a power meter. */
function resolveRuleIds(activity, earlierPart, items) {
  if (!earlierPart) return listIds(selectRuleItems(items, activity));
  const links = pick(activity, ['equipmentIds', 'chosenSlots']);
  return adaptEquipmentIds(items, { ...describePart(earlierPart), ...links }, activity);
}

/** Applies resolveRuleIds to a part that follows a split, whose links are fields of its own. */
function adaptSplitPart(transaction, part, earlierParts, items) {
  const earlierPart = earlierParts.find(({ scope }) => scope === part.scope);
  const equipmentIds = resolveRuleIds(describePart(part), earlierPart, items);
  writeAutomaticValues(transaction, part, buildEquipmentValues(part.record, equipmentIds, items));
}

/**
 * Gives the sources of `results`, from writeSources, the equipment that their drafts name. A new source
 * without any gets that of the activity that it joins, or else what the rules of `items` give it.
 */
export async function writeDraftEquipment(transaction, results, items) {
  const { activities, version } = transaction;
  function writeAutomatically(sourceId, equipmentIds) {
    const source = activities.getSource(sourceId);
    activities.putSource(
      writeAutomaticFields(source, buildEquipmentValues(source, equipmentIds, items)),
    );
  }
  const namedResults = results.filter(
    ({ reading, isStored }) => isStored && reading.draft.equipmentIds,
  );
  if (items.length + namedResults.length === 0) return;
  for (const { sourceId, reading } of namedResults)
    writeAutomatically(sourceId, keepOnePerSlot(reading.draft.equipmentIds, items));

  const draftsByNewId = new Map(
    results.filter(({ isNew }) => isNew).map(({ sourceId, reading }) => [sourceId, reading.draft]),
  );
  for (const group of (await activities.regroupSources([...draftsByNewId.keys()])).groups) {
    const [newSources, earlierSources] = partition(group, ({ id }) => draftsByNewId.has(id));
    if (newSources.length === 0) continue;
    const parts = listActivityParts(group);
    const earlierParts = earlierSources.length > 0 ? listActivityParts(earlierSources) : [];
    for (const splitPart of parts.filter(({ scope }) => scope))
      adaptSplitPart(transaction, splitPart, earlierParts, items);
    const [part] = parts;
    const activity = describePart(part);
    const namesEquipment = ({ id }) => Boolean(draftsByNewId.get(id)?.equipmentIds);
    const equipmentIds = group.some(namesEquipment)
      ? activity.equipmentIds
      : resolveRuleIds(activity, earlierParts[0], items);
    const isChanged = xor(equipmentIds, activity.equipmentIds).length > 0;
    for (const { id } of isChanged ? group : newSources) {
      const draft = draftsByNewId.get(id);
      if (!draft?.equipmentIds) writeAutomatically(id, equipmentIds);
      else if (isOwnDraft(draft)) {
        const values = buildChoiceValues(part, draft, items);
        activities.putSource(writeFields(activities.getSource(id), values, version));
      }
    }
  }
}
