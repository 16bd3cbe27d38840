import { buildCellMask, createCellMaskFilter } from '@lapwing/shared/segments/cellMask.js';
import { createSegmentMatcher } from '@lapwing/shared/segments/createSegmentMatcher.js';
import { PositionTrack } from '@lapwing/shared/segments/PositionTrack.js';
import { buildSeekIndexes } from '@lapwing/shared/segments/seekIndex.js';
import { normalizeSeries } from '@lapwing/shared/track/normalizeSeries.js';
import { buildBreakFlags } from '@lapwing/shared/track/pauses.js';
import { encodeChunks } from '@lapwing/shared/track/trackCodec.js';

/** The efforts of a ride on the segment through `positions`, found through both indexes as a scan does. */
export function matchSeries(positions, draftSeries, { pauses = [], breakIndexes = [] } = {}) {
  const series = normalizeSeries(draftSeries);
  if (!createCellMaskFilter(positions).canMatch(buildCellMask(series))) return [];
  const encodedChunks = encodeChunks(series);
  const chunks = encodedChunks.map(({ text }) => text);
  const breakFlags = buildBreakFlags(series.t, { pauses, breakIndexes });
  const track = new PositionTrack({
    sport: 'ride',
    pointCount: series.t.length,
    breakIndexes: [...breakFlags.keys()].filter(index => breakFlags[index]),
    chunks,
    seekIndexes: buildSeekIndexes(series, encodedChunks),
  });
  return createSegmentMatcher(positions).findEfforts(track);
}
