export function createLocale(Localize) {
  return {
    getLanguageTag: () => Localize.getLocales()[0].languageTag,
    getRegionCode: Localize.getCountry,
    getCurrencyCode: () => Localize.getCurrencies()[0],
    usesMetricSystem: Localize.usesMetricSystem,
    uses24HourClock: Localize.uses24HourClock,
  };
}
