import { appendToGroup } from '../../collections.js';
import {
  getActivityKind,
  listActivityKinds,
  listCandidateSports,
} from '../../equipment/activityKinds.js';
import { classifySportName } from '../../formats/sportNames.js';
import { nameByPosition, readCsvTable, requireColumns } from '../csvTable.js';
import { EQUIPMENT_TYPES_BY_SPORT, SPORTS_BY_EQUIPMENT_TYPE } from '../exportEquipment.js';
import { createMissingValueError } from '../rowErrors.js';

export const STRAVA_GEAR_TYPE = { pattern: /(^|\/)(shoe|bike)s\.csv$/i };

const NAME_COLUMN_NAMES = ['name', 'brand', 'model'];

const joinWords = (...words) =>
  words
    .join(' ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const toAlias = name => joinWords(name).normalize('NFKC').toLowerCase().replace(/\.$/, '');

function getGearColumnNames(names) {
  const shortNames = names.map(name => name.replace(/^(shoe|bike) /, ''));
  if (names.filter(Boolean).length < NAME_COLUMN_NAMES.length) return null;
  const columnNames = nameByPosition(shortNames, [...NAME_COLUMN_NAMES, 'default sport types']);
  return requireColumns(...NAME_COLUMN_NAMES)(columnNames);
}

/** The activity kinds of a list such as "Ride|Virtual Ride". */
function parseDefaults(item, sportNamesText) {
  const sports = listCandidateSports(item);
  const kinds = sportNamesText.split(/[,;|]/).flatMap(sportName => {
    const { sport, subSport, isIndoor } = classifySportName(sportName.trim());
    // Lapwing has no default for a sub-sport, and trail shoes must not get every run.
    if (!sports.includes(sport) || (subSport && !isIndoor)) return [];
    return isIndoor ? getActivityKind({ sport, isIndoor }) : listActivityKinds(sport);
  });
  return [...new Set(kinds)];
}

/**
 * Adds the items of shoes.csv and bikes.csv to the archive. Resolves `findGear(name, sport)`, which
 * gives the item that an activity names, and adds it if neither list has it.
 */
export async function readStravaGear(archive) {
  // An activity names an item by one of these, and an earlier one identifies it better.
  const aliasMaps = { fullName: new Map(), name: new Map(), product: new Map() };
  const listItems = alias => Object.values(aliasMaps).flatMap(items => items.get(alias) ?? []);

  function addItem(item) {
    for (const [field, itemsByAlias] of Object.entries(aliasMaps))
      appendToGroup(itemsByAlias, toAlias(item[field] ?? ''), item);
    return archive.addEquipment(item);
  }

  await archive.readEntries(STRAVA_GEAR_TYPE, entry => {
    const type = /shoes[^/]*$/i.test(entry.name) ? 'shoe' : 'bike';
    function addRow(row) {
      row.assertIntact();
      const [nickname, brand, model] = NAME_COLUMN_NAMES.map(name => joinWords(row.getText(name)));
      const product = joinWords(brand, model);
      const fullName = joinWords(product, nickname);
      if (!fullName) throw createMissingValueError('name');
      const isInOtherCopy = other =>
        other.entry !== entry && other.type === type && other.fullName === fullName;
      if (listItems(toAlias(fullName)).some(isInOtherCopy)) return;
      const kind = { type, sport: SPORTS_BY_EQUIPMENT_TYPE[type] };
      const defaultFor = parseDefaults(kind, row.getText('default sport types'));
      const retired = defaultFor.length > 0 ? false : null;
      addItem({
        ...kind,
        name: nickname || product,
        fullName,
        product,
        defaultFor,
        retired,
        entry,
      });
    }
    return readCsvTable(entry, getGearColumnNames, addRow, { hasDates: false });
  });

  return function findGear(name, sport) {
    const items = listItems(toAlias(name));
    const type = EQUIPMENT_TYPES_BY_SPORT[sport];
    // Without the lists, only the sport tells a bike from shoes of the same name.
    const item =
      items.find(other => other.type === type) ??
      items.find(other => other.entry || !type || !other.type) ??
      addItem({ name: joinWords(name) });
    item.type ??= type;
    return item;
  };
}
