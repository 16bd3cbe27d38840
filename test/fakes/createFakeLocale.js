import { createLocale } from '@lapwing/desktop/window/adapters/createLocale.js';

const CURRENCY_CODES = { GB: 'GBP', US: 'USD' };

export function createFakeLocale(languageTag = 'en-GB') {
  const { region } = new Intl.Locale(languageTag);
  const Localize = { getCountry: () => region, getCurrencies: () => [CURRENCY_CODES[region]] };
  return createLocale(Localize, languageTag);
}
