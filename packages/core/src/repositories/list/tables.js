import { defineRecordTable } from '../recordTable.js';

export const savedViewTable = defineRecordTable({
  tableName: 'saved_views',
  topic: 'savedViews',
  columns: { name: 'text', listFilter: 'json', listSort: 'json' },
});

/** A dismissal has the id of the item that it hides, so two devices write the same record. */
export const dismissalTable = defineRecordTable({
  tableName: 'attention_dismissals',
  topic: 'attention',
  columns: { reason: 'text' },
});
