import { createAttentionService } from './createAttentionService.js';
import { createListEditing } from './createListEditing.js';
import { createCriteriaParser, createListQueries } from './createListQueries.js';
import { createSameRouteService } from './createSameRouteService.js';
import { createSavedViewService } from './createSavedViewService.js';
import { createViewQueries } from './createViewQueries.js';

export function createListServices({
  database,
  clock,
  locale,
  recordStore,
  activityReader,
  draftSaver,
  pathSearch,
  entitlementStore,
}) {
  const parseCriteria = createCriteriaParser({ database, clock, locale, pathSearch });
  return {
    list: {
      ...createListQueries({ database, parseCriteria }),
      ...createViewQueries({ database, activityReader, parseCriteria }),
      ...createListEditing({ database, clock, recordStore, draftSaver, entitlementStore }),
    },
    sameRoute: createSameRouteService({ database, pathSearch, recordStore, entitlementStore }),
    savedViews: createSavedViewService({ database, recordStore }),
    attention: createAttentionService({ database, recordStore, activityReader }),
  };
}
