import { WearWatcher } from '../screens/Equipment/WearWatcher.jsx';
import { ImportWatcher } from '../screens/Import/ImportWatcher.jsx';
import { RecordingWatcher } from '../screens/Record/RecordingWatcher.jsx';
import { RecoveryWatcher } from '../screens/Recovery/RecoveryWatcher.jsx';
import { WorkoutWatcher } from '../screens/Watch/WorkoutWatcher.jsx';

/** Mounted beside every screen once navigation is ready, to navigate or show a toast on an event. */
export function EventWatchers() {
  return (
    <>
      <ImportWatcher />
      <RecordingWatcher />
      <RecoveryWatcher />
      <WorkoutWatcher />
      <WearWatcher />
    </>
  );
}
