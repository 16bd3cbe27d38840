import { i18n } from './i18n.js';

/** Returns the string `errors.<code>` from whichever namespace has it, or undefined. */
export function findErrorText(code, details = {}) {
  const key = `errors.${code}`;
  const options = { ns: i18n.options.ns, count: details.count, replace: details };
  return i18n.exists(key, options) ? i18n.t(key, options) : undefined;
}

/** Returns the user's text for a service error, `{code, details}`. */
export function getErrorText(error) {
  return findErrorText(error?.code, error?.details) ?? i18n.t('errors.unexpected');
}
