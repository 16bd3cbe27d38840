import { listIds } from '@lapwing/shared/collections.js';
import { buildLinkChangeStatements, readLinks } from '../../repositories/equipment/links.js';

function planLinkChange(links, equipmentId, isLinked) {
  const linkedIds = new Set(
    links.filter(link => link.equipmentId === equipmentId).map(({ id }) => id),
  );
  const changedIds = listIds(links).filter(id => linkedIds.has(id) !== isLinked);
  return { equipmentId, isLinked, activityIds: [...new Set(changedIds)] };
}

/**
 * Returns `changeLinks(activityIds, {addedIds, removedIds})`, which links and unlinks those items in
 * one transaction and resolves `{undoId, changedCount}`.
 */
export function createLinkWriter({ database, undoRegistry, createVersion, runExclusive, commit }) {
  async function commitChanges(linkChanges) {
    const activityIds = [...new Set(linkChanges.flatMap(change => change.activityIds))];
    const statements = buildLinkChangeStatements(linkChanges, createVersion());
    await commit(statements, { topics: ['activities'], activityIds });
    return activityIds.length;
  }

  return (activityIds, { addedIds, removedIds }) =>
    runExclusive(async () => {
      const links = await readLinks(database, activityIds);
      const linkChanges = [
        ...addedIds.map(id => planLinkChange(links, id, true)),
        ...removedIds.map(id => planLinkChange(links, id, false)),
      ];
      const changedCount = await commitChanges(linkChanges);
      const inverseChanges = linkChanges.map(change => ({ ...change, isLinked: !change.isLinked }));
      const undo = () => runExclusive(() => commitChanges(inverseChanges));
      return { undoId: undoRegistry.registerUndo({ undo }), changedCount };
    });
}
