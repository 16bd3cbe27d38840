import { getTagKey } from '@lapwing/shared/activity/tags.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { buildStatementsForIds } from '../../db/statements.js';

// No tag contains a control character.
const TAG_DELIMITER = '\n';

export const encodeTagKeys = tags => ['', ...tags.map(getTagKey), ''].join(TAG_DELIMITER);

export const decodeTagKeys = tagKeys => tagKeys.split(TAG_DELIMITER).filter(Boolean);

export const buildTagsKey = tags => tags.map(foldText).sort().join(TAG_DELIMITER) || null;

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
  const tagsKey = buildTagsKey(tags);
  const titleKey = foldText(title);
  const placeKey = place ? foldText(place) : null;
  return {
    localStartMs: startTimeMs + utcOffsetS * 1000,
    country: /,([^,]+)$/.exec(place ?? '')?.[1].trim(),
    tagKeys: encodeTagKeys(tags),
    titleKey,
    placeKey,
    tagsKey,
    deviceKey: deviceName ? foldText(deviceName) : null,
    // The tags follow the first line, so that SQL can replace them.
    searchText: `${[titleKey, placeKey, foldText(notes)].join(' ')}\n${tagsKey ?? ''}`,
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
