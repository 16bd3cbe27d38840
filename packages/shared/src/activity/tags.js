const cleanTag = text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** Tags with the same key are the same tag. */
export const getTagKey = tag => cleanTag(tag).toLowerCase();

/** Collapses white space and control characters, drops repeats in any letter case, and sorts. */
export function normalizeTags(tags) {
  const tagsByKey = new Map();
  for (const text of tags) {
    const key = getTagKey(text);
    if (key && !tagsByKey.has(key)) tagsByKey.set(key, cleanTag(text));
  }
  return [...tagsByKey.values()].sort();
}

export function changeTags(tags, { addedTags = [], removedTags = [] }) {
  const removedKeys = removedTags.map(getTagKey);
  return normalizeTags([
    ...tags.filter(tag => !removedKeys.includes(getTagKey(tag))),
    ...addedTags,
  ]);
}
