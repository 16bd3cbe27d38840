import { getTagKey } from '@lapwing/shared/activity/tags.js';
import { foldText } from '@lapwing/shared/list/foldText.js';

// No tag contains a control character.
const TAG_DELIMITER = '\n';

export const encodeTagKeys = tags => ['', ...tags.map(getTagKey), ''].join(TAG_DELIMITER);

export const decodeTagKeys = tagKeys => tagKeys.split(TAG_DELIMITER).filter(Boolean);

/** The columns of `activities` that exist only to sort, filter and search. */
export function buildListColumns({ startTimeMs, utcOffsetS, title, place, tags, notes }) {
  const titleKey = foldText(title);
  const placeKey = place ? foldText(place) : null;
  return {
    localStartMs: startTimeMs + utcOffsetS * 1000,
    country: /,([^,]+)$/.exec(place ?? '')?.[1].trim(),
    tagKeys: encodeTagKeys(tags),
    titleKey,
    placeKey,
    searchText: [titleKey, placeKey, ...[...tags, notes].map(foldText)].join(' '),
  };
}
