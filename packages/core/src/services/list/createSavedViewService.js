import { compareTexts } from '@lapwing/shared/collections.js';
import { foldText } from '@lapwing/shared/list/foldText.js';
import { savedViewSchema } from '@lapwing/shared/list/listQuery.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { v4 as createUuid } from 'uuid';
import { savedViewTable } from '../../repositories/list/tables.js';

/** A record from a backup or a newer version may hold a filter that this version cannot apply. */
function toValidViews({ id, name, listFilter, listSort, viewType }) {
  const { data } = savedViewSchema.safeParse({
    name,
    filter: listFilter,
    sort: listSort,
    viewType,
  });
  return data ? [{ id, ...data }] : [];
}

export function createSavedViewService({ database, recordStore }) {
  return {
    /** `[{id, name, viewType, filter, sort}]`, by name. */
    async listViews() {
      const views = (await savedViewTable.readAll(database)).flatMap(toValidViews);
      return views.sort((a, b) => compareTexts(foldText(a.name), foldText(b.name)));
    },

    /** Stores `{name, viewType, filter, sort}`, in place of any view of that name. Returns its id. */
    saveView: view =>
      recordStore.runTransaction(async transaction => {
        const { name, viewType, filter, sort } = parseInput(savedViewSchema, view);
        const records = await savedViewTable.readAll(database);
        const previousRecord = records.find(
          record => record.name.toLowerCase() === name.toLowerCase(),
        );
        const id = previousRecord?.id ?? createUuid();
        await transaction.writePatches(savedViewTable, [
          { id, name, listFilter: filter, listSort: sort, viewType },
        ]);
        return id;
      }),

    deleteView: viewId =>
      recordStore.writePatches(savedViewTable, [{ id: String(viewId), deleted: true }], {
        isImmediate: true,
      }),
  };
}
