/** The `locale` adapter on Intl, which knows no region's currency, and react-native-localize. */
export function createLocale(
  Localize,
  languageTag = new Intl.DateTimeFormat().resolvedOptions().locale,
) {
  const { region } = new Intl.Locale(languageTag).maximize();
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return {
    getLanguageTag: () => languageTag,
    getRegionCode: () => region,
    // For a first language without a region, the library falls back to a later one or to USD.
    getCurrencyCode: () => (Localize.getCountry() === region ? Localize.getCurrencies()[0] : null),
    usesMetricSystem: () => !['US', 'LR', 'MM'].includes(region),
    uses24HourClock: () => !hour12,
  };
}
