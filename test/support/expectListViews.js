// Each `expect` function checks that a view accounts for exactly `matches`, which lie in the months
// around a leap day and a new year. Nothing here is shared with the product.
import { expect } from 'vitest';

const sumField = (activities, field) =>
  expect.closeTo(
    activities.reduce((sum, activity) => sum + activity[field], 0),
    4,
  );

export const addDays = (date, count) =>
  new Date(Date.parse(date) + count * 86_400_000).toISOString().slice(0, 10);

export const findWeekStart = (date, firstWeekday) =>
  new Date(date).getUTCDay() === firstWeekday
    ? date
    : findWeekStart(addDays(date, -1), firstWeekday);

export const sumMatches = matches => ({
  count: matches.length,
  distanceM: sumField(matches, 'distanceM'),
  durationS: sumField(matches, 'durationS'),
  ascentM: sumField(matches, 'ascentM'),
});

const selectDates = (matches, fromDate, toDate) =>
  matches.filter(({ localDate }) => localDate >= fromDate && localDate <= toDate);

export async function expectCalendar({ list }, { filter, matches, device }) {
  const listedDays = [];
  for (const month of ['2024-02', '2024-03', '2024-12', '2025-01', '2025-02', '2025-03']) {
    const { weeks, totals } = await list.getCalendar({ filter, month });
    expect(totals).toEqual(sumMatches(selectDates(matches, month, `${month}-31`)));
    for (const { days, ...week } of weeks) {
      const fromDate = findWeekStart(days[0].date, device.firstWeekday);
      expect([days[6].date, week.totals]).toEqual([
        addDays(fromDate, 6),
        sumMatches(selectDates(matches, fromDate, days[6].date)),
      ]);
      for (const { date, rows } of days.filter(day => day.date.startsWith(month)))
        listedDays.push(...rows.map(({ id }) => `${id} ${date}`));
    }
  }
  expect(listedDays.sort()).toEqual(
    matches.map(({ id, localDate }) => `${id} ${localDate}`).sort(),
  );
}

/** Pages through every bar in both directions. */
export async function expectTotals({ list }, { filter, matches, device, unit, selectMatches }) {
  const firstPage = await list.getTotals({ filter, unit });
  if (matches.length === 0) return expect(firstPage).toBeNull();
  const bars = [...firstPage.bars];
  for (const link of ['earlierDate', 'laterDate']) {
    for (let page = firstPage; page[link]; bars.push(...page.bars))
      page = await list.getTotals({ filter, unit, date: page[link] });
  }
  const getBarStart = ({ localDate }) =>
    ({
      week: findWeekStart(localDate, device.firstWeekday),
      month: `${localDate.slice(0, 7)}-01`,
      year: `${localDate.slice(0, 4)}-01-01`,
    })[unit];
  const listEntries = (groups, getText) =>
    groups.flatMap(group => Array(group.count ?? 1).fill(getText(group))).sort();
  const filledBars = bars.filter(({ totals }) => totals.count > 0);
  expect(
    listEntries(
      bars.flatMap(bar => bar.sports),
      ({ date, sport }) => date + sport,
    ),
  ).toEqual(listEntries(matches, activity => getBarStart(activity) + activity.sport));
  expect(filledBars.map(({ totals }) => totals)).toEqual(
    filledBars.map(({ fromDate, toDate }) => sumMatches(selectDates(matches, fromDate, toDate))),
  );
  const getSportText = ({ sport, subSport }) => `${sport} ${subSport}`;
  expect(listEntries(firstPage.groups, getSportText)).toEqual(listEntries(matches, getSportText));

  const { range, previousRange, dates, current, previous } = firstPage.comparison;
  const undatedMatches = selectMatches({
    ...filter,
    period: 'allTime',
    fromDate: null,
    toDate: null,
  });
  expect(current.at(-1)).toEqual(
    sumMatches(selectDates(undatedMatches, range.fromDate, dates[current.length - 1])),
  );
  return expect(previous.at(-1)).toEqual(
    sumMatches(selectDates(undatedMatches, previousRange.fromDate, previousRange.toDate)),
  );
}

export async function expectMap({ list }, { filter, matches }) {
  const { pathIds, indoorCount, unmappedCount } = await list.getMap(filter);
  const outdoorMatches = matches.filter(
    ({ isIndoor, subSport }) => !isIndoor && subSport !== 'virtual',
  );
  const { rows } = await list.getPathRows({ pathIds, limit: 100 });
  expect({ ids: rows.map(({ id }) => id).sort(), indoorCount, unmappedCount }).toEqual({
    ids: outdoorMatches.flatMap(({ id, routeName }) => (routeName ? id : [])).sort(),
    indoorCount: matches.length - outdoorMatches.length,
    unmappedCount: outdoorMatches.filter(({ routeName }) => !routeName).length,
  });
}
