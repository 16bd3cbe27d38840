/** The time that the `Retry-After` of `headers` gives in seconds or as a date, or null if neither. */
export function readRetryTimeMs(headers, nowMs) {
  const text = headers.get('Retry-After') ?? '';
  const timeMs = /^\d+$/.test(text) ? nowMs + Number(text) * 1000 : Date.parse(text);
  return Number.isFinite(timeMs) ? timeMs : null;
}
