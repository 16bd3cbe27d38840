import { computeDistanceM } from '../../calc/geo.js';
import { MAX_PAUSE_COUNT, MAX_POINT_COUNT } from '../../constants/limits.js';
import { SeriesBuilder } from '../SeriesBuilder.js';
import { appendWithinLimit } from '../fileLimits.js';
import { applyClockCorrection, findClockCorrection } from '../firstFixClock.js';
import { formatLabel } from '../labels.js';
import { createClockCorrector, isShortRun, repairTimes } from '../pointTimes.js';
import { defineElement, defineLeaf } from './xmlElements.js';
import { parseNumber } from './xmlText.js';
import { createTimeSequenceParser, parseTime } from './xmlTime.js';

const MAX_NEAR_STEP_M = 200;

/** True also when the point at `index` or the previous one has no position. */
function isNearPreviousPoint({ columns }, index) {
  const [lats, lons] = ['lat', 'lon'].map(name => columns.get(name)?.values ?? []);
  const stepM = computeDistanceM(lats[index - 1], lons[index - 1], lats[index], lons[index]);
  return !(stepM > MAX_NEAR_STEP_M);
}

/** Returns the shift of the first points, if they precede a correction of the clock, or else 0. */
function correctClock(series) {
  const correction = findClockCorrection(series);
  // A few such points are cached fixes, which repairTimes leaves out.
  if (!correction || isShortRun({ startIndex: 0, endIndex: correction.pointCount })) return 0;
  applyClockCorrection(series.t, correction);
  return correction.shiftS;
}

/** Repairs the times, and returns the `{sourceIndex, pointCount, startS, endS}` of each timed range. */
function listTimedRanges(builder, segmentStartIndexes) {
  const times = builder.getValues('t');
  const undoClockChanges = createClockCorrector(times, index =>
    isNearPreviousPoint(builder, index),
  );
  return segmentStartIndexes.flatMap((segmentStartIndex, index) => {
    const range = repairTimes(
      times,
      segmentStartIndex,
      segmentStartIndexes[index + 1] ?? times.length,
    );
    if (!range) return [];
    const [startIndex, endIndex] = range;
    undoClockChanges(startIndex, endIndex);
    return {
      sourceIndex: startIndex,
      pointCount: endIndex - startIndex,
      startS: times[startIndex],
      endS: times[endIndex - 1],
    };
  });
}

/** Of the ranges that share their first time and their second or last one, keeps the longest. */
function removeCopies(ranges, times) {
  const keptRanges = new Set();
  const rangesByStartS = new Map();
  for (const range of ranges) {
    const other = range.endS > range.startS && rangesByStartS.get(range.startS);
    if (
      other &&
      (other.endS === range.endS || times[other.sourceIndex + 1] === times[range.sourceIndex + 1])
    ) {
      if (other.endS >= range.endS) continue;
      keptRanges.delete(other);
    }
    keptRanges.add(range);
    rangesByStartS.set(range.startS, range);
  }
  return [...keptRanges];
}

function findTimeBounds(times, startIndex, endIndex) {
  let minTimeS = Infinity;
  let maxTimeS = -Infinity;
  for (let index = startIndex; index < endIndex; index++) {
    if (times[index] < minTimeS) minTimeS = times[index];
    if (times[index] > maxTimeS) maxTimeS = times[index];
  }
  return { minTimeS, maxTimeS };
}

/**
 * Removes the points that cannot be given a time, and each segment that is a copy of another.
 * Returns the remaining segments, whose `sourceIndex` is their `startIndex` before the removal.
 */
function removeUnusablePoints(builder, segmentStartIndexes) {
  const times = builder.getValues('t');
  const ranges = removeCopies(listTimedRanges(builder, segmentStartIndexes), times);
  builder.pointCount = 0;
  return ranges.map(({ sourceIndex, pointCount, startS, endS }) => {
    const startIndex = builder.pointCount;
    const endIndex = (builder.pointCount += pointCount);
    if (sourceIndex > startIndex) {
      for (const { values } of builder.columns.values())
        values.copyWithin(startIndex, sourceIndex, sourceIndex + pointCount);
    }
    const lon = builder.columns.get('lon')?.values[endIndex - 1];
    return {
      sourceIndex,
      startIndex,
      endIndex,
      startS,
      endS,
      lon,
      ...findTimeBounds(times, startIndex, endIndex),
    };
  });
}

/** The periods between `segments`, which a file need not list in order of time. */
function listPauses(segments, startTimeS) {
  const pauses = [];
  let latestEndS = null;
  for (const { startS, endS } of [...segments].sort((a, b) => a.startS - b.startS)) {
    latestEndS ??= startS;
    if (startS > latestEndS)
      pauses.push({ startS: latestEndS - startTimeS, endS: startS - startTimeS });
    latestEndS = Math.max(latestEndS, endS);
  }
  return pauses;
}

/** Collects the track points of a GPX or TCX activity. */
export class TrackCollector {
  constructor() {
    this.parseTime = createTimeSequenceParser();
    this.hasOmittedSeries = false;
    this.startTrack();
  }

  startTrack() {
    this.builder = new SeriesBuilder(MAX_POINT_COUNT);
    this.timeColumn = this.builder.getColumn('t');
    this.segmentStartIndexes = [0];
    this.pointIndex = -1;
    this.completePointCount = 0;
    this.firstTime = null;
  }

  startSegment(pointIndex = this.builder.pointCount) {
    if (pointIndex === this.segmentStartIndexes.at(-1)) return;
    appendWithinLimit(this.segmentStartIndexes, pointIndex, MAX_PAUSE_COUNT);
  }

  /** Starts a segment at `pointIndex` if the track begins again there, so that a copy is left out. */
  splitAtRestart(pointIndex) {
    const times = this.timeColumn.values;
    // Polar gives the last point of a track the time at which its lap started.
    const hasAdvanced = times[pointIndex - 1] > times[0] || times[pointIndex - 2] > times[0];
    if (times[pointIndex] === times[0] && hasAdvanced) {
      this.startSegment(pointIndex);
    }
  }

  /** Returns a function that parses text into the current point's value in one column. */
  createColumnWriter(getColumn) {
    let builder = null;
    let column = null;
    return text => {
      const value = parseNumber(text);
      if (value !== value) return;
      if (builder !== this.builder) column = getColumn((builder = this.builder));
      if (column !== null) column.values[this.pointIndex] = value;
    };
  }

  createSeriesWriter(seriesName) {
    return this.createColumnWriter(builder => builder.getColumn(seriesName));
  }

  /**
   * Describes the point element. `seriesNames` maps local names, at any depth, to series. Any other
   * element that holds a number and is not in `children` becomes a custom series.
   */
  definePointElement({ seriesNames, children: otherChildren, attributeReaders }) {
    const children = { ...otherChildren };
    for (const [localName, seriesName] of Object.entries(seriesNames)) {
      const onClose = this.createSeriesWriter(seriesName);
      children[localName] = defineElement({ onClose, children: { value: defineLeaf(onClose) } });
    }
    const getOtherChild = localName => {
      const getColumn = builder => builder.getCustomColumn(formatLabel(localName));
      return defineElement({
        children,
        getOtherChild,
        onClose: this.createColumnWriter(getColumn),
      });
    };
    const time = defineLeaf(text => {
      this.firstTime ??= parseTime(text);
      this.timeColumn.values[this.pointIndex] = this.parseTime(text);
    });
    return defineElement({
      isPoint: true,
      children: { ...children, time },
      getOtherChild,
      attributeReaders,
      onOpen: () => (this.pointIndex = this.builder.addPoint()),
      onClose: () => this.completePointCount++,
    });
  }

  /** Whether two points differ in time. Otherwise the track is a route. */
  hasTimeSpan() {
    const times = this.builder.getValues('t');
    const firstTimeS = times.find(Number.isFinite);
    return times.some(timeS => timeS > firstTimeS || timeS < firstTimeS);
  }

  /**
   * Ends the track. Times are in seconds since 1970, and `maxTimeS` is -Infinity without timed points.
   * `getDraftFields(startTimeS, segments)` takes consecutive `segments`, by default all, each once.
   * `clockShiftS` is the correction of the first recording's first times.
   */
  finishTrack(recordingStartIndexes = [0]) {
    const { builder, firstTime, segmentStartIndexes } = this;
    builder.pointCount = this.completePointCount;
    this.hasOmittedSeries ||= builder.hasOmittedSeries();
    const [clockShiftS] = recordingStartIndexes.map((startIndex, index) =>
      correctClock(builder.getTrack(startIndex, recordingStartIndexes[index + 1])),
    );
    const allSegments = removeUnusablePoints(builder, segmentStartIndexes);
    function getDraftFields(startTimeS, segments = allSegments) {
      const firstIndex = segments[0]?.startIndex ?? 0;
      return {
        ...builder.takeSeries(startTimeS, firstIndex, segments.at(-1)?.endIndex),
        startTimeMs: Math.round(startTimeS * 1000),
        // A later activity of the file may lie in another zone or season.
        utcOffsetS: (firstIndex === 0 && firstTime?.utcOffsetS) || null,
        breakIndexes: segments.slice(1).map(({ startIndex }) => startIndex - firstIndex),
        pauses: listPauses(segments, startTimeS),
      };
    }
    return {
      segments: allSegments,
      firstTimeS: allSegments[0]?.startS,
      maxTimeS: allSegments.reduce(
        (timeS, segment) => Math.max(timeS, segment.maxTimeS),
        -Infinity,
      ),
      clockShiftS,
      getDraftFields,
    };
  }
}
