import { useRunningTask } from '../../data/tasks.js';

/** True while activities are searched for efforts, when an effort count of 0 is not final. */
export const useIsScanning = () =>
  [useRunningTask('segmentSearch'), useRunningTask('effortScan')].some(Boolean);
