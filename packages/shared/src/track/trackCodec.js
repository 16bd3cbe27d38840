// A chunk is ASCII text, because the phone's SQLite library binds no BLOBs. Its first line is the
// JSON array [pointCount, ...seriesNames]; each further line is one series. A value is the token 0
// when missing, else 1 + the zigzag-coded difference from the previous value at storage precision.
// A token is written five bits a character, low bits first, with 32 added while more follow.
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { getSeriesDefinition } from '../constants/series.js';
import { defineSteps } from '../steps.js';
import { mapSeries } from './mapSeries.js';

export const CHUNK_POINT_COUNT = 4096;
/** Decoding can start at each multiple of this, given the block's state. */
export const BLOCK_POINT_COUNT = 128;

const FIRST_CHARACTER_CODE = 63;
const DIGIT_BASE = 32;
const DIGIT_MASK = DIGIT_BASE - 1;
const FIRST_CONTINUATION_CODE = FIRST_CHARACTER_CODE + DIGIT_BASE;
const MAX_TOKEN_LENGTH = 10;

const lineBuffer = new Uint8Array(CHUNK_POINT_COUNT * MAX_TOKEN_LENGTH);
const lineView = new DataView(lineBuffer.buffer);

// A smaller difference has at most three characters. They are cached with their count as one 32-bit
// word, so that writing a token needs no loop.
const SHORT_DELTA_LIMIT = DIGIT_BASE ** 3 / 2;
const shortTokenCache = new Int32Array(2 * SHORT_DELTA_LIMIT);

/** Writes the token for `delta` to `lineBuffer` at `offset`, caches it, and returns its length. */
function writeToken(delta, offset) {
  let token = delta >= 0 ? 2 * delta + 1 : -2 * delta;
  let length = 0;
  for (; token >= DIGIT_BASE; token = Math.floor(token / DIGIT_BASE)) {
    lineBuffer[offset + length++] = FIRST_CONTINUATION_CODE + (token & DIGIT_MASK);
  }
  lineBuffer[offset + length++] = FIRST_CHARACTER_CODE + token;
  if (Math.abs(delta) < SHORT_DELTA_LIMIT) {
    lineBuffer[offset + 3] = length;
    shortTokenCache[delta + SHORT_DELTA_LIMIT] = lineView.getInt32(offset, true);
  }
  return length;
}

/** Appends the block at `startIndex` to `lineBuffer`. For `state`, and the result, see decodeColumn. */
function encodeBlock(column, scale, startIndex, state) {
  const { floor, min } = Math;
  const endIndex = min(column.length, startIndex + BLOCK_POINT_COUNT);
  // `| 0` lets a JIT keep the index in an integer register.
  let textIndex = state.textIndex | 0;
  let previousValue = +state.value;
  const view = lineView;
  const cache = shortTokenCache;
  for (let index = startIndex; index < endIndex; index++) {
    const value = floor(column[index] * scale + 0.5);
    const delta = value - previousValue;
    const isShort = delta < SHORT_DELTA_LIMIT && delta > -SHORT_DELTA_LIMIT;
    const word = isShort ? cache[(delta | 0) + SHORT_DELTA_LIMIT] : 0;
    if (word !== 0) {
      view.setInt32(textIndex, word, true);
      textIndex = (textIndex + (word >> 24)) | 0;
      previousValue = value;
    } else if (value === value) {
      textIndex = (textIndex + writeToken(delta, textIndex)) | 0;
      previousValue = value;
    } else {
      lineBuffer[textIndex++] = FIRST_CHARACTER_CODE;
    }
  }
  return { textIndex, value: previousValue };
}

function encodeColumn(column, scale) {
  const blockStates = [];
  let state = { textIndex: 0, value: 0 };
  for (let index = 0; index < column.length; index += BLOCK_POINT_COUNT) {
    blockStates.push(state);
    state = encodeBlock(column, scale, index, state);
  }
  return { text: latin1toString(lineBuffer.subarray(0, state.textIndex)), blockStates };
}

/**
 * Fills `column` from the tokens at `state.textIndex` of `text`, leaving missing values as they are.
 * `state.value` is the last value before them, at storage precision. Returns the state after them.
 */
export function decodeColumn(text, scale, column, state) {
  let textIndex = state.textIndex | 0;
  let value = +state.value;
  for (let index = 0, { length } = column; index < length; index++) {
    let token = 0;
    let multiplier = 1;
    let digit = text.charCodeAt(textIndex++) - FIRST_CHARACTER_CODE;
    while (digit >= DIGIT_BASE) {
      token += (digit - DIGIT_BASE) * multiplier;
      multiplier *= DIGIT_BASE;
      digit = text.charCodeAt(textIndex++) - FIRST_CHARACTER_CODE;
    }
    token += digit * multiplier;
    if (token > 0) {
      value += token & 1 ? (token - 1) / 2 : -token / 2;
      column[index] = value / scale;
    }
  }
  return { textIndex, value };
}

/** Fills `column`, and returns the `blockStates` that encodeColumn gave. */
function decodeLine(text, scale, column) {
  const blockStates = [];
  let state = { textIndex: 0, value: 0 };
  for (let index = 0; index < column.length; index += BLOCK_POINT_COUNT) {
    blockStates.push(state);
    state = decodeColumn(text, scale, column.subarray(index, index + BLOCK_POINT_COUNT), state);
  }
  return blockStates;
}

/**
 * Encodes normalized series as chunks of up to CHUNK_POINT_COUNT points. Returns for each its `text`,
 * and its `lines` by series name, whose `blockStates` are the decoder's state at each block.
 */
export const encodeChunks = defineSteps(function* (series) {
  const chunks = [];
  for (let startIndex = 0; startIndex < series.t.length; startIndex += CHUNK_POINT_COUNT) {
    const endIndex = Math.min(series.t.length, startIndex + CHUNK_POINT_COUNT);
    const lines = mapSeries(series, (column, seriesName) =>
      encodeColumn(column.subarray(startIndex, endIndex), getSeriesDefinition(seriesName).scale),
    );
    const header = JSON.stringify([endIndex - startIndex, ...Object.keys(series)]);
    chunks.push({
      text: [header, ...Object.values(lines).map(line => line.text)].join('\n'),
      lines,
    });
    yield;
  }
  return chunks;
});

/** Whether `chunk`, from an untrusted source, holds `pointCount` values of each of `seriesNames`. */
export function isValidChunk(chunk, pointCount, seriesNames) {
  const [header, ...lines] = chunk.split('\n');
  // The last character of a token is in the range ?..^ and the others are in the range _..~.
  const isValidLine = line =>
    !/[^?-~]/.test(line) && line.replace(/[_-~]+/g, '').length === pointCount;
  return (
    header === JSON.stringify([pointCount, ...seriesNames]) &&
    lines.length === seriesNames.length &&
    lines.every(isValidLine)
  );
}

// Storage fails in sectors of at least 512 bytes, so these samples include each several times.
const DAMAGE_SAMPLE_STRIDE = 64;

/** Whether a stored `chunk` has a zeroed or overwritten sector. It is far quicker than isValidChunk. */
export function isDamagedChunk(chunk) {
  // iOS returns no value for text that is not UTF-8.
  if (typeof chunk !== 'string') return true;
  const startIndex = chunk.indexOf('\n') + 1;
  for (let index = startIndex; index < chunk.length; index += DAMAGE_SAMPLE_STRIDE) {
    const digit = chunk.charCodeAt(index) - FIRST_CHARACTER_CODE;
    if ((digit < 0 || digit >= 2 * DIGIT_BASE) && chunk[index] !== '\n') return true;
  }
  return /[^\n?-~]/.test(chunk.slice(Math.max(startIndex, chunk.length - DAMAGE_SAMPLE_STRIDE)));
}

/** The `series` of consecutive `chunks`, and the `encodedChunks` as encodeChunks returns them. */
export function* parseChunks(chunks) {
  const splitChunks = chunks.map(text => {
    const [header, ...lines] = text.split('\n');
    const [pointCount, ...names] = JSON.parse(header);
    return { text, pointCount, names, lines };
  });
  const totalCount = splitChunks.reduce((sum, { pointCount }) => sum + pointCount, 0);
  const columns = new Map([['t', new Float64Array(totalCount)]]);
  const encodedChunks = [];
  let startIndex = 0;
  for (const { text, pointCount, names, lines } of splitChunks) {
    const entries = names.map((name, lineIndex) => {
      if (!columns.has(name)) columns.set(name, new Float64Array(totalCount).fill(NaN));
      const column = columns.get(name).subarray(startIndex, startIndex + pointCount);
      const { scale } = getSeriesDefinition(name);
      return [name, { blockStates: decodeLine(lines[lineIndex], scale, column) }];
    });
    encodedChunks.push({ text, lines: Object.fromEntries(entries) });
    startIndex += pointCount;
    yield;
  }
  return { series: Object.fromEntries(columns), encodedChunks };
}

export const decodeChunks = defineSteps(function* (chunks) {
  return (yield* parseChunks(chunks)).series;
});
