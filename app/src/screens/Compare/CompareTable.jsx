import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../components/DataTable.jsx';
import { describeField } from '../ActivityDetail/activityValues.js';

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

function buildRow(field, entries, format) {
  const { sport, formatter, t } = format;
  const { label, quantity, isDuration } = describeField(field, format);
  const unit = quantity ? formatter.getUnit(quantity, sport) : {};
  const { fractionDigits, fromStored = value => value } = unit;
  const formatValue = isDuration || unit.isPace ? formatter.formatDuration : formatter.formatNumber;
  // Rounding first makes the difference agree with the two values beside it.
  const values = entries.map(({ activity }) =>
    roundOrNull(fromStored(activity[field] ?? NaN), fractionDigits),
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
  const columns = [
    { key: 'label', title: t('compare.metric'), flex: entries.length > 3 ? 1.2 : 1.8 },
    ...entries.map(({ letter, color }) => ({
      key: letter,
      title: letter,
      dotColor: color,
      isBold: true,
    })),
    ...(entries.length === 2 ? [{ key: 'difference', title: t('compare.difference') }] : []),
  ];
  const rows = COMPARED_FIELDS.filter(field =>
    entries.some(({ activity }) => activity[field] > 0),
  ).map(field => buildRow(field, entries, format));
  return <DataTable label={t('compare.table')} columns={columns} rows={rows} />;
}
