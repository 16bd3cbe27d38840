import {
  FIELD_QUANTITIES,
  formatRowValue,
} from '@lapwing/app/src/components/activity/describeRow.js';
import { RowMarks } from '@lapwing/app/src/components/activity/RowMarks.jsx';
import { SportIcon } from '@lapwing/app/src/components/activity/SportIcon.jsx';
import { useFormatter } from '@lapwing/app/src/i18n/useFormatter.js';
import { useTheme } from '@lapwing/app/src/theme/ThemeProvider.jsx';
import { fonts, spacing, typography } from '@lapwing/app/src/theme/tokens.js';
import { useMemo } from 'react';
import { getCellStyle } from './columns.js';

const SPORT_UNIT_FIELDS = ['avgSpeedMps', 'avgCadence'];
const TEXT_STYLE = { overflow: 'hidden', textOverflow: 'ellipsis' };
const ICON_STYLE = { marginRight: spacing.xs };
const MARK_STYLE = { marginLeft: spacing.xxs };

function createCellStyle(column, colors) {
  const { field, isNumeric } = column;
  return {
    ...getCellStyle(column),
    display: 'flex',
    alignItems: 'center',
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
    // New text then lays out only its own cell.
    contain: 'size layout',
    boxSizing: 'border-box',
    whiteSpace: 'pre',
    fontFamily: field === 'title' || field === 'distanceM' ? fonts.bold : fonts.medium,
    fontSize: typography.small.fontSize,
    fontVariantNumeric: isNumeric ? 'tabular-nums' : 'normal',
    lineHeight: `${typography.small.lineHeight}px`,
    color: isNumeric || field === 'title' ? colors.text : colors.textSecondary,
  };
}

/**
 * A table shows several hundred cells, so each is one DOM element: react-native-web's View and Text
 * cost several times as much to render. `textsByField` has the text of each non-numeric column.
 */
export function TableCells({ row, columns, textsByField }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const cellStyles = useMemo(
    () => columns.map(column => createCellStyle(column, colors)),
    [columns, colors],
  );
  const unitStyle = {
    fontFamily: fonts.medium,
    fontSize: typography.caption.fontSize,
    color: colors.textSecondary,
  };

  // A value shows its unit only where that depends on the sport, as for pace or a swim's metres.
  function renderValue(field) {
    const { value, unit } = formatRowValue(
      formatter,
      { ...row, distanceM: row.distanceM || null },
      field,
    );
    const hasOwnUnit =
      Boolean(unit) &&
      (SPORT_UNIT_FIELDS.includes(field) ||
        unit !== formatter.getUnit(FIELD_QUANTITIES[field]).label);
    return (
      <span>
        {value}
        {hasOwnUnit && <span style={unitStyle}>{` ${unit}`}</span>}
      </span>
    );
  }

  return columns.map(({ field, isNumeric }, index) => (
    <div key={field} role="gridcell" style={cellStyles[index]}>
      {field === 'title' && (
        <SportIcon sport={row.sport} subSport={row.subSport} size={18} style={ICON_STYLE} />
      )}
      {isNumeric ? (
        renderValue(field)
      ) : (
        <span style={TEXT_STYLE} title={textsByField[field]}>
          {textsByField[field]}
        </span>
      )}
      {field === 'title' && <RowMarks row={row} style={MARK_STYLE} />}
    </div>
  ));
}
