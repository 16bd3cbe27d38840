import { listRowMetrics } from '@lapwing/app/src/components/activity/describeRow.js';
import { useGuardedPress } from '@lapwing/app/src/components/controls/DoubleTapGuard.jsx';
import { getSportLabel } from '@lapwing/app/src/i18n/getSportLabel.js';
import { joinValueAndUnit } from '@lapwing/app/src/i18n/numberFormat.js';
import { useFormatter } from '@lapwing/app/src/i18n/useFormatter.js';
import { createStyles } from '@lapwing/app/src/theme/createStyles.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROW_HEIGHT, ROW_PADDING } from './columns.js';
import { TableCells } from './TableCells.jsx';

export const getRowElementId = activityId => `activity-row-${activityId}`;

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
  const handleClick = useGuardedPress(event => onClick(row, event), { isRepeatable: true });
  const textsByField = {
    date: formatter.formatDate(row.localDate, {
      style: hasMonthHeader ? 'weekdayDayMonth' : 'date',
    }),
    title: row.title,
    sport: getSportLabel(row, t),
    place: row.place?.split(',')[0],
    equipment: row.equipment,
    tags: row.tags,
    deviceName: row.deviceName,
  };
  const metricTexts = listRowMetrics(formatter, row).map(joinValueAndUnit);
  const label = [row.title, textsByField.sport, textsByField.date, ...metricTexts];

  return (
    <View
      id={getRowElementId(row.id)}
      testID="activity-row"
      role="row"
      aria-label={label.join(', ')}
      aria-selected={isSelected}
      onClick={handleClick}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={[
        styles.row,
        isHovered && styles.hovered,
        isSelected && styles.selected,
        hasCursor && styles.cursor,
      ]}
    >
      <TableCells row={row} columns={columns} textsByField={textsByField} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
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
}));
