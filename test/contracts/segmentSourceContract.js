import { SPORTS } from '@lapwing/shared/constants/sports.js';

/** The subject is `{segmentSource}` on a host that has no access to Strava. */
export const unavailableSegmentSourceContract = {
  async 'reports that it is unavailable, also after a disconnect'({ segmentSource }, expect) {
    await segmentSource.disconnectAccount();
    expect(await segmentSource.getStatus()).toEqual({ state: 'unavailable' });
  },

  async 'rejects connecting and listing'({ segmentSource }, expect) {
    await expect(segmentSource.connectAccount()).rejects.toMatchObject({ code: 'unavailable' });
    await expect(segmentSource.listStarred()).rejects.toMatchObject({ code: 'unavailable' });
  },
};

/**
 * The subject is `{segmentSource, setReachable}`, connected to an account that has starred at least
 * one segment.
 */
export const connectedSegmentSourceContract = {
  async 'lists each starred segment once, with a stable id'({ segmentSource }, expect) {
    const segments = await segmentSource.listStarred();
    expect(segments.length).toBeGreaterThan(0);
    expect(new Set(segments.map(({ stravaId }) => stravaId)).size).toBe(segments.length);
    for (const { stravaId, name, sport, points } of segments) {
      expect(Number.isSafeInteger(stravaId)).toBe(true);
      expect(name).toMatch(/\S/);
      expect(SPORTS).toContain(sport);
      expect(points.length).toBeGreaterThan(1);
      expect(points).toEqual(points.map(() => [expect.any(Number), expect.any(Number)]));
    }
    expect(await segmentSource.listStarred()).toEqual(segments);
  },

  async 'rejects with a code while Strava is unreachable, and stays connected'(subject, expect) {
    await subject.setReachable(false);
    await expect(subject.segmentSource.listStarred()).rejects.toMatchObject({
      name: 'LapwingError',
    });
    expect(await subject.segmentSource.getStatus()).toEqual({ state: 'connected' });
  },

  async 'lists nothing after a disconnect, which can be repeated'({ segmentSource }, expect) {
    await segmentSource.disconnectAccount();
    await segmentSource.disconnectAccount();
    const { state } = await segmentSource.getStatus();
    expect(['disconnected', 'unavailable']).toContain(state);
    await expect(segmentSource.listStarred()).rejects.toMatchObject({
      code: state === 'unavailable' ? 'unavailable' : 'segment_source_disconnected',
    });
  },
};
