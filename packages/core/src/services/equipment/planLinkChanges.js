import { listIds } from '@lapwing/shared/collections.js';
import { difference, uniq } from 'es-toolkit/array';
import { readLinks } from '../../repositories/equipment/links.js';

/** The `links` of a change that links `addedIds` to `activityIds` and unlinks `removedIds`. */
export async function planLinkChanges(database, activityIds, { addedIds, removedIds }) {
  const links = await readLinks(database, activityIds);
  const liveIds = uniq(listIds(links));
  return [...addedIds, ...removedIds].map(equipmentId => {
    const isLinked = addedIds.includes(equipmentId);
    const linkedIds = listIds(links.filter(link => link.equipmentId === equipmentId));
    return {
      equipmentId,
      isLinked,
      activityIds: isLinked ? difference(liveIds, linkedIds) : linkedIds,
    };
  });
}
