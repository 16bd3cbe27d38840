import { SportIcon } from '@lapwing/app/src/components/SportIcon.jsx';
import { Text } from '@lapwing/app/src/components/Text.jsx';
import { useFormatter } from '@lapwing/app/src/i18n/useFormatter.js';
import {
  FIELD_QUANTITIES,
  formatRowValue,
  joinValueAndUnit,
  listRowMetrics,
} from '@lapwing/app/src/screens/Activities/rows/describeRow.js';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCellStyle, ROW_HEIGHT, ROW_PADDING } from './columns.js';

export const getRowElementId = activityId => `activity-row-${activityId}`;

const CellText = props => <Text variant="small" numberOfLines={1} {...props} />;

/** A value shows its unit only where that depends on the sport, as for pace or a swim's metres. */
function NumericText({ row, field }) {
  const formatter = useFormatter();
  const { value, unit } = formatRowValue(
    formatter,
    { ...row, distanceM: row.distanceM || null },
    field,
  );
  const hasOwnUnit =
    Boolean(unit) &&
    (field === 'avgSpeedMps' || unit !== formatter.getUnit(FIELD_QUANTITIES[field]).label);
  return (
    <Text variant="small" weight={field === 'distanceM' ? 'bold' : 'medium'} isTabular>
      {value}
      {hasOwnUnit && <Text variant="caption" color="textSecondary">{`\u00a0${unit}`}</Text>}
    </Text>
  );
}

export const TableRow = memo(function TableRow({
  row,
  columns,
  hasMonthHeader,
  isSelected,
  hasCursor,
  onClick,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const [isHovered, setIsHovered] = useState(false);
  const secondaryTexts = {
    date: formatter.formatDate(row.localDate, {
      style: hasMonthHeader ? 'weekdayDayMonth' : 'date',
    }),
    sport: t(`sports.${row.sport}`),
    place: row.place?.split(',')[0],
  };
  const metricTexts = listRowMetrics(formatter, row).map(joinValueAndUnit);
  const label = [row.title, secondaryTexts.sport, secondaryTexts.date, ...metricTexts];

  function renderContent({ field, isNumeric }) {
    if (isNumeric) return <NumericText row={row} field={field} />;
    if (field !== 'title')
      return <CellText color="textSecondary">{secondaryTexts[field]}</CellText>;
    return (
      <>
        <SportIcon sport={row.sport} size={18} />
        <CellText weight="bold" style={styles.title}>
          {row.title}
        </CellText>
      </>
    );
  }

  return (
    <View
      id={getRowElementId(row.id)}
      testID="activity-row"
      role="row"
      aria-label={label.join(', ')}
      aria-selected={isSelected}
      onClick={event => onClick(row, event)}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[
        styles.row,
        isHovered && styles.hovered,
        isSelected && styles.selected,
        hasCursor && styles.cursor,
      ]}
    >
      {columns.map(column => (
        <View key={column.field} role="gridcell" style={getCellStyle(column)}>
          {renderContent(column)}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: ROW_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    cursor: 'pointer',
    userSelect: 'none',
  },
  hovered: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.accentContainer },
  cursor: { boxShadow: `inset 3px 0 0 ${colors.accentText}` },
  title: { flex: 1, marginLeft: spacing.xs },
}));
