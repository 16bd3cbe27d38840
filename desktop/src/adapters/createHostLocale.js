/** The core's `locale` adapter. A window supplies the region, since Node reads only LANG for it. */
export function createHostLocale() {
  let regionCode = null;
  return {
    getRegionCode: () => regionCode,
    setRegionCode(value) {
      regionCode = String(value);
    },
  };
}
