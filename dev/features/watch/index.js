import { createFakeHealthStore } from '@lapwing/test/fakes/createFakeHealthStore.js';
import { createWatchSimulator } from './createWatchSimulator.js';
import { WatchSection } from './WatchSection.jsx';

export function createWatchFeature({ coreAdapters: { clock } }) {
  const watchSimulator = createWatchSimulator(localStorage, clock);
  return {
    coreAdapters: { healthStore: createFakeHealthStore(watchSimulator.device), watchSimulator },
    panelSections: [{ title: 'Watch', Component: WatchSection }],
  };
}
