import { join } from 'node:path';
import { createServiceGateway } from '@lapwing/desktop/adapters/createServiceGateway.js';
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildFileActivity, buildFit } from '@lapwing/test/support/activityFiles.js';
import { writeFiles } from '@lapwing/test/support/writeFiles.js';
import { DEMO_SEGMENTS } from '../segments/demoSegments.js';
import { buildGarminFiles, createSimulatedVolumes } from './simulatedDevices.js';
import { startMockServices } from './startMockServices.js';

const ACTIVITY_COUNT = 4;

const getDate = daysAgo => toLocalDate(Date.now() - daysAgo * MILLISECONDS_PER_DAY, 0);

function buildActivity(date) {
  const dayOfMonth = Number(date.slice(-2));
  const [sport, speedMps] = dayOfMonth % 3 === 0 ? ['ride', 7.5] : ['run', 3.2];
  const durationS = 1500 + 60 * dayOfMonth;
  const fields = { sport, durationS, distanceM: speedMps * durationS, hr: 125 + dayOfMonth };
  return buildFileActivity({ ...fields, startTime: `${date}T05:30:00Z` });
}

/**
 * The desktop's `serviceGateway` and `volumes`: mock services with a few recent activities each, and
 * a simulated watch in `volumesDirectory`, which also holds Garmin Connect's latest activity.
 */
export async function startDevelopmentConnections(volumesDirectory) {
  const { accounts, serviceGateway } = await startMockServices();
  Object.values(accounts).forEach((account, accountIndex, { length: accountCount }) => {
    for (let index = 0; index < ACTIVITY_COUNT; index++) {
      const date = getDate(2 + accountIndex + index * accountCount);
      account.addActivity(buildActivity(date));
      account.days.push({ date, weightKg: 71.5, restHr: 48 + index, hrvMs: 62, sleepS: 27_000 });
    }
  });
  accounts.strava.segments = DEMO_SEGMENTS;

  const fitFiles = [1, 2].map(getDate).map(date => [`${date}.fit`, buildFit(buildActivity(date))]);
  const watchFiles = buildGarminFiles(Object.fromEntries(fitFiles));
  await writeFiles(join(volumesDirectory, 'GARMIN'), watchFiles);
  return {
    serviceGateway: { ...createServiceGateway(), resolveUrl: serviceGateway.resolveUrl },
    volumes: createSimulatedVolumes(volumesDirectory),
  };
}
