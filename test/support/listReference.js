// The activity list done the plain way, on an array in memory. It shares only foldText with the core.
import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { foldText } from '@lapwing/shared/list/foldText.js';

const RANGE_FIELDS = [
  'distanceM',
  'durationS',
  'avgSpeedMps',
  'ascentM',
  'avgHr',
  'avgPowerW',
  'trainingLoad',
  'rpe',
];

const isWithin = (value, min, max) =>
  (min == null || (value !== null && value >= min)) &&
  (max == null || (value !== null && value <= max));
const matchesAny = (choices = [], isMatch) => choices.length === 0 || choices.some(isMatch);

const hasEquipment = ({ equipmentIds }, id) =>
  id === 'none' ? equipmentIds.length === 0 : equipmentIds.includes(id);

function matchesSport({ sport, subSport }, { sports = [], subSports = [] }) {
  if (sports.length === 0) return matchesAny(subSports, name => name === subSport);
  const ownSubSports = subSports.filter(name => SUB_SPORTS_BY_SPORT[sport].includes(name));
  return sports.includes(sport) && matchesAny(ownSubSports, name => name === subSport);
}

function matchesPlace({ place }, { places = [], countries = [] }) {
  return (
    places.length + countries.length === 0 ||
    places.some(name => place && foldText(name) === foldText(place)) ||
    countries.some(country => place?.toLowerCase().endsWith(`, ${country.toLowerCase()}`))
  );
}

function matchesTags(activity, { tags = [], tagMatch }) {
  const hasTag = tag => activity.tags.some(ownTag => ownTag.toLowerCase() === tag.toLowerCase());
  return tagMatch === 'all' ? tags.every(hasTag) : matchesAny(tags, hasTag);
}

function matchesSearch({ title, notes, place, tags, equipmentNames }, { search }) {
  if (!search) return true;
  const texts = [title, notes, place ?? '', ...tags, ...equipmentNames].map(foldText);
  return foldText(search)
    .split(' ')
    .every(word => texts.some(text => text.includes(word)));
}

function isExcluded(activity, filter) {
  const { excludedPlaces: places = [], excludedCountries: countries = [] } = filter;
  return (
    filter.excludedSports?.includes(activity.sport) ||
    filter.excludedSubSports?.includes(activity.subSport) ||
    filter.excludedTags?.some(tag => matchesTags(activity, { tags: [tag] })) ||
    filter.excludedEquipmentIds?.some(id => hasEquipment(activity, id)) ||
    (places.length + countries.length > 0 && matchesPlace(activity, { places, countries }))
  );
}

/** `activities` are as describeActivity returns them, with `equipmentNames`. */
export function filterActivities(activities, filter) {
  const rangeFields = RANGE_FIELDS.filter(field => filter[field]);
  return activities.filter(
    activity =>
      [matchesSport, matchesPlace, matchesTags].every(isMatch => isMatch(activity, filter)) &&
      isWithin(activity.localDate, filter.fromDate, filter.toDate) &&
      matchesAny(filter.sources, source => source === activity.source) &&
      matchesAny(filter.equipmentIds, id => hasEquipment(activity, id)) &&
      matchesAny(filter.deviceNames, name => name === activity.deviceName) &&
      matchesAny(
        filter.weekdays,
        weekday => weekday === new Date(activity.localDate).getUTCDay(),
      ) &&
      (filter.isRace == null || filter.isRace === Boolean(activity.isRace ?? activity.race)) &&
      !isExcluded(activity, filter) &&
      (filter.isIndoor ?? activity.isIndoor) === activity.isIndoor &&
      rangeFields.every(field =>
        isWithin(activity[field], filter[field]?.min, filter[field]?.max),
      ) &&
      matchesSearch(activity, filter),
  );
}

const compareValues = (a, b) => Number(a > b) - Number(a < b);

const SORT_VALUE_READERS = {
  tags: ({ tags }) => tags.map(foldText).sort().join('\t') || null,
  equipment: ({ equipmentNames }) => equipmentNames.map(foldText).sort()[0] ?? null,
};

function getSortValue(activity, field) {
  if (SORT_VALUE_READERS[field]) return SORT_VALUE_READERS[field](activity);
  return typeof activity[field] === 'string' ? foldText(activity[field]) : activity[field];
}

export function sortActivities(activities, { field, direction }) {
  const sign = direction === 'asc' ? 1 : -1;
  return activities
    .map(activity => {
      const localTimeMs = activity.startTimeMs + activity.utcOffsetS * 1000;
      const value = field === 'date' ? localTimeMs : getSortValue(activity, field);
      return { activity, localTimeMs, value };
    })
    .sort(
      (a, b) =>
        compareValues(a.value === null, b.value === null) ||
        sign *
          (compareValues(a.value, b.value) ||
            a.localTimeMs - b.localTimeMs ||
            compareValues(a.activity.id, b.activity.id)),
    )
    .map(({ activity }) => activity);
}
