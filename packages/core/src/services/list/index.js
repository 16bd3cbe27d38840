import { dismissalTable, savedViewTable } from '../../repositories/list/tables.js';
import { createAttentionService } from './createAttentionService.js';
import { createListEditing } from './createListEditing.js';
import { createListQueries } from './createListQueries.js';
import { createSavedViewService } from './createSavedViewService.js';

export function createListServices(context) {
  context.recordTables.push(savedViewTable, dismissalTable);
  return {
    list: { ...createListQueries(context), ...createListEditing(context) },
    savedViews: createSavedViewService(context),
    attention: createAttentionService(context),
  };
}
