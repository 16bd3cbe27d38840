import { getTagKey } from '@lapwing/shared/activity/tags.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { buildStatementsForIds } from '../../db/statements.js';

// No tag contains a control character.
const TAG_DELIMITER = '\n';

export const encodeTagKeys = tags => ['', ...tags.map(getTagKey), ''].join(TAG_DELIMITER);

export const decodeTagKeys = tagKeys => tagKeys.split(TAG_DELIMITER).filter(Boolean);

/** The columns of `activities` that exist only to sort, filter and search. */
export function buildListColumns({
  startTimeMs,
  utcOffsetS,
  title,
  place,
  tags,
  notes,
  deviceName,
}) {
  const titleKey = foldText(title);
  const placeKey = place ? foldText(place) : null;
  return {
    localStartMs: startTimeMs + utcOffsetS * 1000,
    country: /,([^,]+)$/.exec(place ?? '')?.[1].trim(),
    tagKeys: encodeTagKeys(tags),
    titleKey,
    placeKey,
    tagsKey: tags.map(foldText).sort().join(TAG_DELIMITER) || null,
    deviceKey: deviceName ? foldText(deviceName) : null,
    searchText: [titleKey, placeKey, ...[...tags, notes].map(foldText)].join(' '),
  };
}

/** Triggers keep `equipmentKey` in step with an activity's links, and this with the items' names. */
export const buildEquipmentKeyStatements = changes =>
  buildStatementsForIds(
    changes.flatMap(({ id, values, previousValues }) =>
      values?.name === previousValues?.name ? [] : id,
    ),
    placeholders => `UPDATE activities SET equipmentKey = (
      SELECT MIN(nameKey) FROM activity_equipment CROSS JOIN equipment ON equipment.id = equipmentId
      WHERE activityId = activities.id
    ) WHERE id IN (SELECT activityId FROM activity_equipment WHERE equipmentId IN (${placeholders}))`,
  );
