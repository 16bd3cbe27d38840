import { findErrorText } from '../../i18n/getErrorText.js';
import { i18n } from '../../i18n/i18n.js';

/**
 * A zod error map for issues whose schema names no error code. It returns "key" or "key:limit",
 * because only the field knows the unit in which to show the limit.
 */
export function encodeIssue({ code, input, origin, minimum, maximum, inclusive, expected }) {
  if (input == null || input === '') return 'required';
  if (expected === 'int') return 'wholeNumber';
  if (code === 'too_big' && origin === 'string') return `tooLong:${maximum}`;
  if (code === 'too_big' && origin === 'number')
    return `${inclusive ? 'atMost' : 'below'}:${maximum}`;
  if (code === 'too_small' && origin === 'number')
    return `${inclusive ? 'atLeast' : 'above'}:${minimum}`;
  return 'invalid';
}

/** Translates a react-hook-form error whose message is an error code or from `encodeIssue`. */
export function getFieldErrorText(error, formatLimit = String) {
  if (!error) return undefined;
  const [key, limit] = String(error.message).split(':');
  return (
    findErrorText(key) ??
    i18n.t([`validation.${key}`, 'validation.invalid'], {
      limit: limit && formatLimit(Number(limit)),
    })
  );
}
