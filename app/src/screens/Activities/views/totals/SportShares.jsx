import { groupBy } from '@lapwing/shared/collections.js';
import { TOTALS_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { sumTotals } from '@lapwing/shared/list/sumTotals.js';
import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SportIcon } from '../../../../components/activity/SportIcon.jsx';
import { DataTable, MAX_TABLE_FONT_SCALE } from '../../../../components/content/DataTable.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { SegmentedControl } from '../../../../components/controls/SegmentedControl.jsx';
import { useOnlySport } from '../../../../data/list/listView.js';
import { getSportLabel } from '../../../../i18n/getSportLabel.js';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { spacing } from '../../../../theme/tokens.js';
import { TOTALS_QUANTITIES } from './useTotalsFormat.js';

const GROUPINGS = ['sport', 'subSport'];
const MARGINS_WIDTH = 66;
const MIN_LABEL_WIDTHS = { sport: 90, subSport: 118 };
const CHARACTER_WIDTH = 8.4;

/** Gives each of `columns` the width of its longest text, and drops `optionalKeys` in turn until they fit. */
function fitColumns(columns, rows, availableWidth, optionalKeys) {
  let fitted = columns.map(column => ({
    ...column,
    flex:
      CHARACTER_WIDTH *
      Math.max(4, column.title.length, ...rows.map(row => row[column.key].length)),
  }));
  for (const optionalKey of optionalKeys) {
    if (sumBy(fitted, ({ flex }) => flex + spacing.xxs) <= availableWidth) break;
    fitted = fitted.filter(({ key }) => key !== optionalKey);
  }
  return fitted;
}

/** "Trail", "Treadmill" or "Road"; with `namesSport`, "Run, trail". */
function describeSubSport(group, namesSport, t) {
  const { sport, subSport, isIndoor } = group;
  if (sport === 'other') return getSportLabel(group, t);
  const sportText = t(`sports.${sport}`);
  const key = subSport
    ? `subSports.${subSport}`
    : `totals.${isIndoor ? 'indoor' : 'outdoor'}.${sport}`;
  const text = t(key, sportText);
  return namesSport && text !== sportText ? `${sportText}, ${text.toLowerCase()}` : text;
}

/** The totals of each sport or sub-sport among all matches, with its share of `field`. */
export function SportShares({ groups, field, viewWidth }) {
  const { t } = useTranslation('views');
  const { formatNumber, formatQuantityParts, getUnit } = useFormatter();
  const [chosenGrouping, setChosenGrouping] = useState('sport');
  const hasSeveralSports = groups.some(({ sport }) => sport !== groups[0].sport);
  const isBySport = hasSeveralSports && chosenGrouping === 'sport';
  const { fontScale } = useWindowDimensions();
  const onlySport = useOnlySport();
  const overallValue = sumTotals(groups)[field];

  function buildRow({ label, group: { sport, subSport }, totals }) {
    const formatField = name =>
      formatQuantityParts(TOTALS_QUANTITIES[name], totals[name] || null, { sport: onlySport })
        .value;
    return {
      key: `${sport} ${label}`,
      label: (
        <>
          <SportIcon sport={sport} subSport={isBySport ? null : subSport} size={17} />
          <Text
            variant="small"
            weight="semiBold"
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      ),
      count: formatNumber(totals.count),
      ...Object.fromEntries(TOTALS_FIELDS.map(name => [name, formatField(name)])),
      share: t('totals.percent', {
        value: formatNumber((100 * totals[field]) / (overallValue || 1)),
      }),
    };
  }

  const getLabel = group =>
    isBySport ? t(`sports.${group.sport}`) : describeSubSport(group, hasSeveralSports, t);
  const rows = [...groupBy(groups, group => `${group.sport} ${getLabel(group)}`).values()]
    .map(members => ({
      label: getLabel(members[0]),
      group: members[0],
      totals: sumTotals(members),
    }))
    .sort((a, b) => b.totals[field] - a.totals[field] || b.totals.count - a.totals.count)
    .map(buildRow);
  const describeColumn = name => ({
    key: name,
    title: t([`list:row.${name}`, 'list:row.value'], {
      value: getUnit(TOTALS_QUANTITIES[name], onlySport).label,
    }),
    isBold: name === field,
  });
  const tableWidth = (viewWidth - MARGINS_WIDTH) / Math.min(fontScale, MAX_TABLE_FONT_SCALE);
  const labelWidth = MIN_LABEL_WIDTHS[hasSeveralSports ? chosenGrouping : 'sport'];
  const valueColumns = fitColumns(
    [
      { key: 'count', title: t('totals.count') },
      ...TOTALS_FIELDS.map(describeColumn),
      { key: 'share', title: t('totals.share') },
    ],
    rows,
    tableWidth - labelWidth,
    [...TOTALS_FIELDS.filter(name => name !== field).reverse(), 'count'],
  );
  const columns = [
    { key: 'label', title: t('totals.groupings.sport'), flex: labelWidth },
    ...valueColumns,
  ];
  return (
    <>
      {hasSeveralSports && (
        <SegmentedControl
          label={t('totals.grouping')}
          options={GROUPINGS.map(value => ({ value, label: t(`totals.groupings.${value}`) }))}
          value={chosenGrouping}
          onChange={setChosenGrouping}
        />
      )}
      <DataTable label={t('totals.table')} columns={columns} rows={rows} />
    </>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
