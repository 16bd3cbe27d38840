import { isVirtualSport } from '@lapwing/shared/constants/sports.js';
import { classifySportName } from '@lapwing/shared/formats/sportNames.js';
import { createUnavailableSegmentSource } from '@lapwing/shared/segments/segmentSource.js';
import polyline from '@mapbox/polyline';
import { z } from 'zod';
import { parseReply } from '../engine/httpRequests.js';
import { readAllItems } from '../engine/paging.js';
import { readStravaPage } from './strava.js';

const starredSchema = z.array(
  z.object({ id: z.int(), name: z.string(), activity_type: z.string() }),
);
const pointsSchema = z
  .object({ map: z.object({ polyline: z.string() }) })
  .transform(({ map }) => polyline.decode(map.polyline));

/** The desktop's `segmentSource`. It is unavailable until Strava is connected in Connections. */
export function createStravaSegmentSource(account) {
  const unavailableSource = createUnavailableSegmentSource();
  // Each segment costs a request, so an attempt that meets the rate limit keeps what it has read.
  const pointsById = new Map();

  async function readPoints(id) {
    try {
      return await account.requestJson(`/segments/${id}`, pointsSchema);
    } catch (error) {
      // The import reports a segment without points as failed, and keeps the others.
      if (error.code === 'service_not_found') return [];
      throw error;
    }
  }

  async function listStarred() {
    const items = await readAllItems(page => readStravaPage(account, '/segments/starred', page));
    const segments = [];
    for (const { id, name, activity_type: sportName } of parseReply(starredSchema, items)) {
      if (!pointsById.get(id)?.length) pointsById.set(id, await readPoints(id));
      const { sport, subSport } = classifySportName(sportName);
      const isVirtual = isVirtualSport({ subSport });
      segments.push({ stravaId: id, name, sport, isVirtual, points: pointsById.get(id) });
    }
    return segments;
  }

  const connectedSource = {
    getStatus: async () => ({ state: (await account.isRevoked()) ? 'revoked' : 'connected' }),
    connectAccount: async () => {},
    listStarred,
  };
  const selectSource = async () =>
    (await account.isConnected()) ? connectedSource : unavailableSource;

  return {
    getStatus: async () => (await selectSource()).getStatus(),
    connectAccount: async () => (await selectSource()).connectAccount(),
    listStarred: async () => (await selectSource()).listStarred(),
    disconnectAccount: account.disconnectAccount,
  };
}
