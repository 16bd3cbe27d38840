/** Collapses white space and control characters, drops repeats in any letter case, and sorts. */
export function normalizeTags(tags) {
  const tagsByKey = new Map();
  for (const text of tags) {
    const tag = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (tag && !tagsByKey.has(tag.toLowerCase())) tagsByKey.set(tag.toLowerCase(), tag);
  }
  return [...tagsByKey.values()].sort();
}
