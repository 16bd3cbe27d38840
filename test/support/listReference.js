// The activity list done the plain way, on an array in memory. It shares only foldText with the core.
import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { foldText } from '@lapwing/shared/list/foldText.js';

const isWithin = (value, min, max) =>
  (min == null || (value !== null && value >= min)) &&
  (max == null || (value !== null && value <= max));
const matchesAny = (choices = [], isMatch) => choices.length === 0 || choices.some(isMatch);

function matchesSport({ sport, subSport }, { sports = [], subSports = [] }) {
  if (sports.length === 0) return matchesAny(subSports, name => name === subSport);
  const ownSubSports = subSports.filter(name => SUB_SPORTS_BY_SPORT[sport].includes(name));
  return sports.includes(sport) && matchesAny(ownSubSports, name => name === subSport);
}

function matchesPlace({ place }, { places = [], countries = [] }) {
  return (
    places.length + countries.length === 0 ||
    places.includes(place) ||
    countries.some(country => place?.endsWith(`, ${country}`))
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

/** `activities` are as describeActivity returns them, with `equipmentNames`. */
export function filterActivities(activities, filter) {
  return activities.filter(
    activity =>
      [matchesSport, matchesPlace, matchesTags].every(isMatch => isMatch(activity, filter)) &&
      isWithin(activity.localDate, filter.fromDate, filter.toDate) &&
      matchesAny(filter.sources, source => source === activity.source) &&
      matchesAny(filter.equipmentIds, id =>
        id === 'none' ? activity.equipmentIds.length === 0 : activity.equipmentIds.includes(id),
      ) &&
      (filter.isIndoor ?? activity.isIndoor) === activity.isIndoor &&
      ['distanceM', 'durationS', 'ascentM', 'avgHr'].every(field =>
        isWithin(activity[field], filter[field]?.min, filter[field]?.max),
      ) &&
      matchesSearch(activity, filter),
  );
}

const compareValues = (a, b) => Number(a > b) - Number(a < b);

export function sortActivities(activities, { field, direction }) {
  const sign = direction === 'asc' ? 1 : -1;
  return activities
    .map(activity => {
      const localTimeMs = activity.startTimeMs + activity.utcOffsetS * 1000;
      const value = field === 'date' ? localTimeMs : activity[field];
      return { activity, localTimeMs, value: typeof value === 'string' ? foldText(value) : value };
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
