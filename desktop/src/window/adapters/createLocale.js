/** The `locale` adapter on Intl. */
export function createLocale(languageTag = new Intl.DateTimeFormat().resolvedOptions().locale) {
  const { region } = new Intl.Locale(languageTag).maximize();
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return {
    getLanguageTag: () => languageTag,
    getRegionCode: () => region,
    usesMetricSystem: () => !['US', 'LR', 'MM'].includes(region),
    uses24HourClock: () => !hour12,
  };
}
