/** The subject is the `locale` adapter of a device set to American English. */
export const localeContract = {
  async 'reports the language, region, currency, unit system and clock format'(locale, expect) {
    expect(await locale.getLanguageTag()).toBe('en-US');
    expect(await locale.getRegionCode()).toBe('US');
    expect(await locale.getCurrencyCode()).toBe('USD');
    expect(await locale.usesMetricSystem()).toBe(false);
    expect(await locale.uses24HourClock()).toBe(false);
  },
};
