import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { sumBy } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { describeField, getMeasuredValue } from '../../components/activity/activityValues.js';
import { DataTable, MAX_TABLE_FONT_SCALE } from '../../components/content/DataTable.jsx';
import { spacing } from '../../theme/tokens.js';

const COMPARED_FIELDS = [
  'distanceM',
  'movingTimeS',
  'avgSpeedMps',
  'ascentM',
  'avgHr',
  'maxHr',
  'avgPowerW',
  'avgCadence',
  'trainingLoad',
];

const LABEL_COLUMN_FLEX = 1.45;
// A difference also has a sign.
const DIFFERENCE_COLUMN_FLEX = 1.15;
// Fits a time with hours. A table that needs more than the screen's width scrolls sideways.
const MIN_COLUMN_WIDTH = 62;

function buildRow(field, entries, format) {
  const { sport, formatter, t } = format;
  const { label, quantity, isDuration } = describeField(field, format);
  const unit = quantity ? formatter.getUnit(quantity, sport) : {};
  const { fractionDigits, fromStored = value => value } = unit;
  const formatValue = isDuration || unit.isPace ? formatter.formatDuration : formatter.formatNumber;
  // Rounding first makes the difference agree with the two values beside it.
  const values = entries.map(({ activity }) =>
    roundOrNull(fromStored(getMeasuredValue(activity, field) ?? NaN), fractionDigits),
  );
  const cells = entries.map(({ letter }, index) => [
    letter,
    formatValue(values[index], { fractionDigits }),
  ]);
  const difference = values.includes(null) ? null : values[0] - values[1];
  return {
    key: field,
    label: unit.label ? t('labelWithUnit', { label, unit: unit.label }) : label,
    ...Object.fromEntries(cells),
    difference: formatValue(difference, { fractionDigits, isSigned: true }),
  };
}

/** The totals of `entries` side by side and, for exactly two, their difference. */
export function CompareTable({ entries, format }) {
  const { t } = useTranslation('analysis');
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TABLE_FONT_SCALE);
  const columns = [
    { key: 'label', title: t('compare.metric'), flex: LABEL_COLUMN_FLEX },
    ...entries.map(({ letter, color }) => ({
      key: letter,
      title: letter,
      dotColor: color,
      isBold: true,
    })),
    ...(entries.length === 2
      ? [{ key: 'difference', title: t('compare.difference'), flex: DIFFERENCE_COLUMN_FLEX }]
      : []),
  ];
  const rows = COMPARED_FIELDS.filter(field =>
    entries.some(({ activity }) => activity[field] > 0),
  ).map(field => buildRow(field, entries, format));
  const width = sumBy(columns, ({ flex = 1 }) => flex) * MIN_COLUMN_WIDTH * fontScale;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <DataTable
        label={t('compare.table')}
        columns={columns}
        rows={rows}
        style={[styles.table, { width }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  table: { flexGrow: 1, paddingHorizontal: spacing.md },
});
