import { computeDistanceM } from '../../calc/geo.js';
import { MAX_PAUSE_COUNT, MAX_POINT_COUNT } from '../../constants/limits.js';
import { SeriesBuilder } from '../SeriesBuilder.js';
import { appendWithinLimit } from '../fileLimits.js';
import { formatLabel } from '../labels.js';
import { createClockCorrector, repairTimes } from '../pointTimes.js';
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

/**
 * Removes the points that cannot be given a time, and each segment that repeats an earlier one's
 * period. Returns the remaining segments as `{startIndex, startS, endS}`.
 */
function removeUnusablePoints(builder, segmentStartIndexes) {
  const times = builder.getValues('t');
  const segments = [];
  const periodKeys = new Set();
  const undoClockChanges = createClockCorrector(times, index =>
    isNearPreviousPoint(builder, index),
  );
  let pointCount = 0;
  segmentStartIndexes.forEach((startIndex, index) => {
    const endIndex = segmentStartIndexes[index + 1] ?? times.length;
    const range = repairTimes(times, startIndex, endIndex);
    if (!range) return;
    undoClockChanges(...range);
    const [startS, endS] = [times[range[0]], times[range[1] - 1]];
    const periodKey = `${startS} ${endS}`;
    if (endS > startS && periodKeys.has(periodKey)) return;
    periodKeys.add(periodKey);
    if (range[0] > pointCount) {
      for (const { values } of builder.columns.values()) values.copyWithin(pointCount, ...range);
    }
    segments.push({ startIndex: pointCount, startS, endS });
    pointCount += range[1] - range[0];
  });
  builder.pointCount = pointCount;
  return segments;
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
    if (times[pointIndex] === times[0] && times[pointIndex - 1] > times[0]) {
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
  definePointElement({ seriesNames, children: otherChildren, onOpen }) {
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
      onOpen: getAttributes => {
        this.pointIndex = this.builder.addPoint();
        onOpen?.(getAttributes);
      },
      onClose: () => this.completePointCount++,
    });
  }

  /**
   * Ends the track. Returns its earliest and latest time in seconds since 1970 (infinite without
   * timed points), and `getDraftFields(startTimeS)`, to be called once.
   */
  finishTrack() {
    const { builder, firstTime } = this;
    builder.pointCount = this.completePointCount;
    const segments = removeUnusablePoints(builder, this.segmentStartIndexes);
    const times = builder.getValues('t');
    let minTimeS = Infinity;
    let maxTimeS = -Infinity;
    for (let index = 0, { length } = times; index < length; index++) {
      if (times[index] < minTimeS) minTimeS = times[index];
      if (times[index] > maxTimeS) maxTimeS = times[index];
    }
    const getDraftFields = startTimeS => ({
      ...builder.takeSeries(startTimeS),
      startTimeMs: Math.round(startTimeS * 1000),
      utcOffsetS: firstTime?.utcOffsetS ?? null,
      breakIndexes: segments.slice(1).map(({ startIndex }) => startIndex),
      pauses: listPauses(segments, startTimeS),
    });
    return { firstTimeS: times[0], minTimeS, maxTimeS, getDraftFields };
  }
}
