import { indexById } from '@lapwing/shared/collections.js';
import { readLinkedActivityIds } from '../../repositories/equipment/links.js';

async function planTransfer(database, sourceId, targetId, fromMs, toMs) {
  const activityIds = await readLinkedActivityIds(database, sourceId, fromMs, toMs);
  return { activityIds, addedIds: [targetId], removedIds: [sourceId] };
}

/**
 * Adds `links` to a `change` that sets the time of a replacement, so that the activities before that
 * time belong to the retired item and the later ones to its successor.
 */
export async function addLinkTransfers(database, catalog, change) {
  const patches = change.items ?? [];
  const itemsById = indexById(catalog.items);
  const transfers = patches.map(({ id, retiredAtMs }) => {
    const successor = patches.find(
      patch => (itemsById.get(patch.id) ?? patch).predecessorId === id,
    );
    if (!retiredAtMs || !successor) return [];
    const previousMs = itemsById.get(id).retiredAtMs;
    return previousMs && previousMs < retiredAtMs
      ? planTransfer(database, successor.id, id, previousMs, retiredAtMs)
      : planTransfer(database, id, successor.id, retiredAtMs, previousMs);
  });
  return { ...change, links: (await Promise.all(transfers)).flat() };
}
