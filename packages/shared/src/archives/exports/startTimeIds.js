/** Whether the second of two rows with one start time says nothing that the first does not. */
const isCopy = (draft, { sport, subSport, title, deviceTotals }) =>
  deviceTotals.elapsedS === draft.deviceTotals.elapsedS &&
  (sport
    ? sport === draft.sport && subSport === draft.subSport
    : !title || title === draft.title) &&
  (!deviceTotals.distanceM || deviceTotals.distanceM === draft.deviceTotals.distanceM);

/**
 * For a service whose export has no usable ids. Returns `assignSourceId(listing, keyTimeMs)`, which
 * identifies a listing by its start, numbers other activities of that start, and skips a copy.
 */
export function createSourceIdAssigner(serviceId) {
  const draftsByTime = new Map();
  return function assignSourceId(listing, keyTimeMs = listing.draft.startTimeMs) {
    if (listing.error || listing.skipReason) return;
    const { draft } = listing;
    if (!draftsByTime.has(keyTimeMs)) draftsByTime.set(keyTimeMs, []);
    const drafts = draftsByTime.get(keyTimeMs);
    if (drafts.some(earlierDraft => isCopy(earlierDraft, draft))) {
      listing.skipReason = 'listed_twice';
      return;
    }
    draft.sourceId = `${serviceId}:${keyTimeMs}${drafts.length > 0 ? `:${drafts.length}` : ''}`;
    drafts.push(draft);
  };
}
