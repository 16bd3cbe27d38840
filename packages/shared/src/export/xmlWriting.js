// An exported activity is `{activity, series, laps, pauses, breakFlags}`, from toExportedActivity.
import { escapeUTF8 } from 'entities/lib/escape.js';
import { SUMMARY_ELEMENT_NAME } from '../formats/xml/xmlElements.js';
import { buildLapwingSummary } from './lapwingSummary.js';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** The writers yield their text whenever it has reached this length. */
export const TEXT_PART_LENGTH = 2 ** 15;

export const SUMMARY_NAMESPACE = 'urn:lapwing:summary:1';

// XML 1.0 cannot hold most of these characters, even as references.
const INVALID_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\ufffe\uffff]/gu;

const escapeText = text => escapeUTF8(text.replace(INVALID_CHARACTER_PATTERN, ''));

/** Empty for empty `markup`. */
export const formatElement = (name, markup) => (markup ? `<${name}>${markup}</${name}>` : '');

export const formatTextElement = (name, text) => formatElement(name, escapeText(text ?? ''));

/** Empty for a missing `value`. */
export const formatNumberElement = (name, value, decimalCount = 0) =>
  Number.isFinite(value) ? `<${name}>${value.toFixed(decimalCount)}</${name}>` : '';

// Unlike toString, toFixed writes no exponent, which xsd:decimal forbids.
export const formatDegrees = degrees => degrees.toFixed(7);

export const hasPosition = ({ lat, lon }, index) => Number.isFinite(lat?.[index] + lon?.[index]);

const toTimeMs = ({ startTimeMs }, timeS) => startTimeMs + Math.round(timeS * 1000);

/** The UTC time that lies `timeS` after the start of `activity`. */
export const formatTime = (activity, timeS) =>
  new Date(toTimeMs(activity, timeS)).toISOString().replace('.000Z', 'Z');

/** Lapwing's extension element. `times` are those of the points that the file holds. */
export function formatSummaryElement(exported, times) {
  const firstPointTimeMs = times.length > 0 ? toTimeMs(exported.activity, times[0]) : null;
  const summary = buildLapwingSummary(exported, { pointCount: times.length, firstPointTimeMs });
  const text = escapeText(JSON.stringify(summary));
  return `<${SUMMARY_ELEMENT_NAME} xmlns="${SUMMARY_NAMESPACE}">${text}</${SUMMARY_ELEMENT_NAME}>`;
}
