import { createAttentionService } from './createAttentionService.js';
import { createListEditing } from './createListEditing.js';
import { createListQueries } from './createListQueries.js';
import { createSavedViewService } from './createSavedViewService.js';

export function createListServices({ database, clock, recordStore, draftSaver, entitlementStore }) {
  return {
    list: {
      ...createListQueries({ database, clock }),
      ...createListEditing({ database, clock, recordStore, draftSaver, entitlementStore }),
    },
    savedViews: createSavedViewService({ database, recordStore }),
    attention: createAttentionService({ database, recordStore }),
  };
}
