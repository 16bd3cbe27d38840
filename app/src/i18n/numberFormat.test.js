import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNumberFormat } from './numberFormat.js';

test.each([
  ['en-GB', 1_234_567.891, { fractionDigits: 2 }, '1,234,567.89'],
  ['de-DE', 1234.5, { fractionDigits: 1 }, '1\u202F234,5'],
  ['en-GB', 999.6, {}, '1,000'],
  ['en-GB', -12, {}, '−12'],
  ['en-GB', 12, { isSigned: true }, '+12'],
  ['en-GB', -0.04, { fractionDigits: 1, isSigned: true }, '0.0'],
  ['en-GB', null, {}, '–'],
  ['en-GB', Infinity, {}, '–'],
])('formatNumber in %s turns %s with %j into %s', (languageTag, value, options, expected) => {
  expect(createNumberFormat(languageTag).formatNumber(value, options)).toBe(expected);
});

test.each([
  ['en-GB', 'GBP', 1352, '£1,352', '£'],
  ['de-DE', 'EUR', 49.9, '49,90\u00A0€', '€'],
  ['en-SE', null, 140, '140', ''],
  ['en-US', 'USD', null, '–', '$'],
])('formatPrice in %s with %s turns %s into %s', (languageTag, code, price, expected, symbol) => {
  const { currencySymbol, formatPrice } = createNumberFormat(languageTag, code);
  expect([formatPrice(price), currencySymbol]).toEqual([expected, symbol]);
});

test('formatPercent does not show a missing fraction as 0%', () => {
  expect([0.904, 0, null].map(createNumberFormat('en').formatPercent)).toEqual(['90%', '0%', '–']);
});

test.each([
  ['en-GB', '71.5', 71.5],
  ['en-GB', '71,5', 71.5],
  ['en-GB', '0,500', 0.5],
  ['en-GB', '3,000', 3000],
  ['en-GB', ' 3 000.25 ', 3000.25],
  ['en-GB', '.5', 0.5],
  ['en-GB', '5.', 5],
  ['en-GB', '−4', -4],
  ['de-DE', '3,000', 3],
  ['de-DE', '3.000,5', 3000.5],
  ['de-DE', '71.5', 71.5],
])('parseNumber in %s reads "%s" as %s', (languageTag, text, expected) => {
  expect(createNumberFormat(languageTag).parseNumber(text)).toBe(expected);
});

test.each(['', '-', '.', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '5 km'])(
  'parseNumber refuses "%s"',
  text => expect(createNumberFormat('en-GB').parseNumber(text)).toBeNaN(),
);

test.each(['en-US', 'de-DE', 'fr-FR'])(
  'parseNumber reads back formatted text in %s',
  languageTag => {
    const { formatNumber, formatNumberInput, parseNumber } = createNumberFormat(languageTag);
    const property = fc.property(fc.integer(), thousandths => {
      const value = thousandths / 1000;
      expect(parseNumber(formatNumberInput(value))).toBe(value);
      expect(parseNumber(formatNumber(value, { fractionDigits: 3 }))).toBe(value);
    });
    fc.assert(property, { seed: 1 });
  },
);
