import { segmentTable } from '../../repositories/segments/segmentTable.js';
import { guardWithPro } from '../subscription/guardWithPro.js';
import { createSegmentEditing } from './createSegmentEditing.js';
import { createSegmentQueries } from './createSegmentQueries.js';
import { importStarred } from './importStarred.js';
import { registerEffortWorkers } from './registerEffortWorkers.js';

function createSourceService({ adapters, events, dataDeletion }) {
  async function changeAccount(methodName) {
    await adapters.segmentSource[methodName]();
    events.emitChange('connections');
  }
  dataDeletion.beforeDelete(() => changeAccount('disconnectAccount'));
  return {
    getStatus: async () => adapters.segmentSource.getStatus(),
    connectAccount: () => changeAccount('connectAccount'),
    disconnectAccount: () => changeAccount('disconnectAccount'),
  };
}

export function createSegmentsServices(context) {
  context.recordTables.push(segmentTable);
  registerEffortWorkers(context);
  return {
    segments: {
      ...createSegmentQueries(context),
      ...guardWithPro(context.entitlementStore, {
        ...createSegmentEditing(context),
        importStarred: () => importStarred(context),
      }),
    },
    segmentSource: createSourceService(context),
  };
}
