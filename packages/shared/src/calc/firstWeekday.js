const MONDAY = 1;

// The regions of Unicode CLDR 48 whose week does not start on Monday. Hermes has no Intl.Locale.
const REGIONS_BY_WEEKDAY = [
  [
    0,
    `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ
    NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`,
  ],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

/** The day on which a week starts in the region of the `locale` adapter: 0 is Sunday. */
export function getFirstWeekday(locale) {
  const regionCode = locale.getRegionCode();
  const entry = REGIONS_BY_WEEKDAY.find(([, codes]) => codes.split(/\s+/).includes(regionCode));
  return entry ? entry[0] : MONDAY;
}
