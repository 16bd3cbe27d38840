import {
  getActivityKind,
  listActivityKinds,
  listCandidateSports,
} from '../../equipment/defaultEquipment.js';
import { classifySportName } from '../../formats/sportNames.js';
import { readCsvTable } from '../csvTable.js';

export const STRAVA_GEAR_PATTERN = /(^|\/)(shoe|bike)s\.csv$/i;

const GEAR_COLUMN_NAMES = ['name', 'brand', 'model'];
const TYPES_BY_SPORT = { ride: 'bike', run: 'shoe', walk: 'shoe', hike: 'shoe' };
const SPORTS_BY_TYPE = { bike: 'ride', shoe: 'run' };

const joinWords = (...words) =>
  words
    .join(' ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const toAlias = name => joinWords(name).toLowerCase();

function getGearColumnNames(names) {
  const shortNames = names.map(name => name.replace(/^(shoe|bike) /, ''));
  if (shortNames.includes('brand')) return shortNames;
  return names.filter(Boolean).length >= GEAR_COLUMN_NAMES.length ? GEAR_COLUMN_NAMES : null;
}

/** The activity kinds of a list such as "Ride, Virtual Ride". */
function parseDefaults(item, sportNamesText) {
  const sports = listCandidateSports({ ...item, defaultFor: [] });
  const kinds = sportNamesText.split(/[,;]/).flatMap(sportName => {
    const { sport, subSport, isIndoor } = classifySportName(sportName.trim());
    // Lapwing has no default for a sub-sport, and trail shoes must not get every run.
    if (!sports.includes(sport) || (subSport && !isIndoor)) return [];
    return isIndoor ? getActivityKind({ sport, isIndoor }) : listActivityKinds(sport);
  });
  return [...new Set(kinds)];
}

/**
 * Adds the items of shoes.csv and bikes.csv to `equipment`. Resolves `getGear(name, sport)`, which
 * gives the item that an activity names, and adds it if neither list has it.
 */
export async function readStravaGear(archive, equipment) {
  const itemsByAlias = new Map();
  function addItem(item, names) {
    equipment.push(item);
    for (const alias of names.map(toAlias))
      if (!itemsByAlias.has(alias)) itemsByAlias.set(alias, item);
    itemsByAlias.set(toAlias(item.name), item);
    return item;
  }

  await archive.readEntries(STRAVA_GEAR_PATTERN, entry => {
    const type = STRAVA_GEAR_PATTERN.exec(entry.name)[2].toLowerCase();
    return readCsvTable(entry, getGearColumnNames, row => {
      const [nickname, brand, model] = GEAR_COLUMN_NAMES.map(name => joinWords(row.getText(name)));
      const product = joinWords(brand, model);
      const name = nickname || product;
      if (!name) return;
      const item = { name, type, sport: SPORTS_BY_TYPE[type] };
      const defaultFor = parseDefaults(item, row.getText('default sport types'));
      addItem({ ...item, defaultFor, ...(defaultFor.length > 0 && { retired: false }) }, [
        product,
        `${product} ${nickname}`,
      ]);
    });
  });

  return (name, sport) =>
    itemsByAlias.get(toAlias(name)) ??
    addItem({ name, type: TYPES_BY_SPORT[sport] ?? 'other', sport }, []);
}
