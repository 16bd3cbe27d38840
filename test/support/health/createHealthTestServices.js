import { createFakeHealthStore } from '../../fakes/createFakeHealthStore.js';
import { createTestServices } from '../createTestServices.js';
import { waitForHealthCheck } from './waitForHealthCheck.js';

/** createTestServices with a fake `healthStore`, its `device`, and shortcuts for the tests. */
export async function createHealthTestServices({ isConnected = true, ...adapterOverrides } = {}) {
  const healthStore = createFakeHealthStore();
  const testServices = await createTestServices({ healthStore, ...adapterOverrides });
  const subject = {
    ...testServices,
    device: healthStore.device,
    health: testServices.services.health,

    async restartApp() {
      subject.services = await testServices.restartServices();
      subject.health = subject.services.health;
      await waitForHealthCheck(subject.health);
    },

    async reopenApp() {
      [false, true].forEach(isForeground =>
        testServices.appStateMonitor.setForeground(isForeground),
      );
      await waitForHealthCheck(subject.health);
    },

    async amendWorkout(fields) {
      healthStore.device.amendWorkout(fields.id, fields);
      await waitForHealthCheck(subject.health);
    },

    /** Saves workouts in the health store and waits for the check that their delivery starts. */
    async deliverWorkouts(...workouts) {
      healthStore.device.saveWorkouts(workouts);
      await waitForHealthCheck(subject.health);
    },

    async listActivities() {
      const sql = 'SELECT id FROM activities WHERE deleted = 0 ORDER BY startTimeMs';
      const rows = await testServices.database.queryRows(sql, []);
      return Promise.all(rows.map(({ id }) => subject.services.activities.getActivity(id)));
    },

    listOutcomes: async () =>
      (await subject.health.listRecentWorkouts()).map(({ outcome }) => outcome),
  };
  if (isConnected) await subject.health.connect();
  return subject;
}
