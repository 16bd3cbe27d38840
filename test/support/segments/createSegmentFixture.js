import { saveActivity } from '../buildDraft.js';
import { createTestServices } from '../createTestServices.js';
import { buildPathDraft } from './segmentRoutes.js';

/** The leaderboard once scans have finished, as lines of "rank title elapsedS". */
export async function readRanking(services, segmentId) {
  await services.tasks.waitForJobs();
  const { efforts } = await services.segments.getSegment(segmentId);
  return efforts.map(({ rank, title, elapsedS }) => `${rank} ${title} ${elapsedS}`);
}

/** Adds the run "A" at 4 m/s, and the segment "Hill" from 400 m to 1,400 m of its path. */
export async function addSegment(services) {
  const addRun = async fields => (await saveActivity(services, buildPathDraft(fields))).id;
  const activityId = await addRun({ title: 'A' });
  const input = { activityId, name: 'Hill', startS: 100, endS: 350 };
  const { id: segmentId } = await services.segments.createSegment(input);
  await services.tasks.waitForJobs();
  return { activityId, segmentId, addRun, readRanking: () => readRanking(services, segmentId) };
}

export async function createSegmentFixture(adapterOverrides) {
  const harness = await createTestServices(adapterOverrides);
  return { ...harness, ...(await addSegment(harness.services)) };
}
