import { createZipWriter } from '@lapwing/shared/archives/zipWriter.js';
import { IS_LIVE_SQL } from '../../repositories/derivedData.js';
import { createTimeSlicer } from '../../runtime/createTimeSlicer.js';
import { addActivityFile } from './writeActivityFiles.js';

const SAMPLE_POINT_COUNT = 2000;

const SAMPLE_SQL = `SELECT activityId, (
    SELECT AVG(pointCount) * (SELECT COUNT(trackId) FROM sources) FROM activity_positions
  ) / pointCount AS libraryRatio
  FROM activity_positions WHERE ${IS_LIVE_SQL}
  ORDER BY abs(pointCount - ${SAMPLE_POINT_COUNT}) LIMIT 1`;

/** The seconds that this device needs for every activity's file, from its time for one of them. */
export async function estimateActivityFiles({ database, activityReader }) {
  const [sample] = await database.queryRows(SAMPLE_SQL, []);
  if (!sample) return 0;
  const record = await activityReader.readActivity(sample.activityId);
  const zipWriter = createZipWriter(() => {}, createTimeSlicer());
  const startMs = performance.now();
  await addActivityFile({ activityReader, zipWriter, usedNames: new Set() }, record);
  return ((performance.now() - startMs) / 1000) * sample.libraryRatio;
}
