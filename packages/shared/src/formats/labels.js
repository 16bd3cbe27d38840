const MAX_LABEL_LENGTH = 60;

/** Turns an identifier such as `alpine_skiing` or `verticalSpeed` into "Alpine skiing". */
export function formatLabel(identifier) {
  const words = identifier
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/([a-z]{2})([A-Z][a-z])/g, (_, end, start) => `${end} ${start.toLowerCase()}`)
    .replace(/_/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
