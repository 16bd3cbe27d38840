export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';
const NARROW_SPACE = '\u202F';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

export const padTwoDigits = value => (value < 10 ? `0${value}` : String(value));

export const joinValueAndUnit = ({ value, unit }) => (unit ? `${value} ${unit}` : value);

export const preventWrapping = text => text.replaceAll(' ', '\u00A0');

export function getSign(value, isSigned) {
  if (value < 0) return MINUS_SIGN;
  return isSigned ? '+' : '';
}

/** Returns the texts before and after an amount, which are empty without a `currencyCode`. */
function getPriceAffixes(languageTag, currencyCode) {
  if (!currencyCode) return ['', ''];
  const currencyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  // Hermes has no formatToParts on iOS, and a locale may have its own digits.
  return currencyFormat.format(1).split(new Intl.NumberFormat(languageTag).format(1));
}

// Each Intl call crosses into native code on Hermes, which is too slow for list rows. Intl is asked
// only once for the decimal separator, and once for the currency symbol and its position.
export function createNumberFormat(languageTag, currencyCode) {
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(1.5).includes(',');
  const decimalSeparator = hasDecimalComma ? ',' : '.';
  const groupSeparator = hasDecimalComma ? NARROW_SPACE : ',';
  const [pricePrefix, priceSuffix] = getPriceAffixes(languageTag, currencyCode);

  function formatNumber(value, { fractionDigits = 0, isSigned = false } = {}) {
    if (!Number.isFinite(value)) return MISSING_VALUE;
    const digits = Math.abs(value).toFixed(fractionDigits);
    const sign = Number(digits) === 0 ? '' : getSign(value, isSigned);
    const [whole, fraction] = digits.split('.');
    const grouped = whole.length > 3 ? whole.replace(THOUSANDS_BOUNDARY, groupSeparator) : whole;
    return fraction ? `${sign}${grouped}${decimalSeparator}${fraction}` : `${sign}${grouped}`;
  }

  /** Formats without grouping or trailing zeros, as the user would type it. */
  function formatNumberInput(value, maxFractionDigits = 3) {
    return String(Number(value.toFixed(maxFractionDigits))).replace('.', decimalSeparator);
  }

  /**
   * Reads a comma or a point as the decimal separator, except where it groups thousands in the
   * user's locale ("3,000" in English, "3.000" in German). Returns NaN for any other text.
   */
  function parseNumber(text) {
    const compact = text.replace(/\s/g, '').replace(MINUS_SIGN, '-');
    const isGrouped = (hasDecimalComma ? POINT_GROUPED_NUMBER : COMMA_GROUPED_NUMBER).test(compact);
    const ungrouped = isGrouped ? compact.replace(hasDecimalComma ? /\./g : /,/g, '') : compact;
    const normalized = ungrouped.replace(',', '.');
    return PLAIN_NUMBER.test(normalized) ? Number(normalized) : NaN;
  }

  const formatPercent = fraction =>
    Number.isFinite(fraction) ? `${formatNumber(fraction * 100)}%` : MISSING_VALUE;

  function formatPrice(price, { fractionDigits = Number.isInteger(price) ? 0 : 2 } = {}) {
    if (!Number.isFinite(price)) return MISSING_VALUE;
    return `${pricePrefix}${formatNumber(price, { fractionDigits })}${priceSuffix}`;
  }

  return {
    currencySymbol: `${pricePrefix}${priceSuffix}`.trim(),
    hasDecimalComma,
    formatNumber,
    formatNumberInput,
    formatPercent,
    formatPrice,
    parseNumber,
  };
}
