import { guardWithPro } from '../subscription/createEntitlementStore.js';
import { createSegmentEditing } from './createSegmentEditing.js';
import { createSegmentQueries } from './createSegmentQueries.js';
import { importStarred } from './importStarred.js';
import { registerEffortWorkers } from './registerEffortWorkers.js';

function createSourceService({ segmentSource, events, dataDeletion }) {
  async function changeAccount(methodName) {
    await segmentSource[methodName]();
    events.emitChange('connections');
  }
  dataDeletion.beforeDelete(() => changeAccount('disconnectAccount'));
  return {
    getStatus: async () => segmentSource.getStatus(),
    connectAccount: () => changeAccount('connectAccount'),
    disconnectAccount: () => changeAccount('disconnectAccount'),
  };
}

export function createSegmentsServices({
  segmentSource,
  database,
  events,
  dataDeletion,
  jobQueue,
  recordStore,
  activityReader,
  entitlementStore,
}) {
  registerEffortWorkers({ database, jobQueue, recordStore, activityReader });
  return {
    segments: {
      ...createSegmentQueries({ database }),
      ...guardWithPro(entitlementStore, {
        ...createSegmentEditing({ database, recordStore, activityReader }),
        importStarred: () => importStarred({ segmentSource, database, recordStore }),
      }),
    },
    segmentSource: createSourceService({ segmentSource, events, dataDeletion }),
  };
}
