import { clamp } from 'es-toolkit/math';
import { isValidElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { Touchable } from '../controls/Touchable.jsx';
import { Card } from './Card.jsx';
import { Dot } from './Dot.jsx';
import { Text } from './Text.jsx';

export const MAX_TABLE_FONT_SCALE = 1.25;
// The window width at which unscaled column titles fill their columns.
const MIN_WINDOW_WIDTH = 320;

function Row({ columns, cellRole, renderCell, style, ...pressProps }) {
  const styles = useStyles();
  const Container = pressProps.onPress ? Touchable : View;
  return (
    <Container role="row" {...pressProps} style={[styles.row, style]}>
      {columns.map((column, index) => (
        <View
          key={column.key}
          role={cellRole}
          style={[styles.cell, index > 0 && styles.trailingCell, { flex: column.flex ?? 1 }]}
        >
          {renderCell(column, index)}
        </View>
      ))}
    </Container>
  );
}

/**
 * `columns` is `[{key, title, flex?, isBold?, dotColor?}]`. A row is `{key, [column.key]: cell}`,
 * where a cell is text or an element. Columns after the first are right-aligned. A row can also have
 * `isBold`, and `onPress` with `isSelected`.
 */
export function DataTable({ label, columns, rows, highlightedRowKey, style }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const maxHeaderFontScale = clamp(width / MIN_WINDOW_WIDTH, 1, MAX_TABLE_FONT_SCALE);

  const renderHeaderCell = ({ title, dotColor }, index) => (
    <>
      {dotColor && <Dot color={dotColor} />}
      <Text
        variant={index === 0 ? 'label' : 'caption'}
        color="textSecondary"
        align={index === 0 ? 'left' : 'right'}
        maxFontSizeMultiplier={maxHeaderFontScale}
        style={styles.text}
      >
        {title}
      </Text>
    </>
  );

  const renderBodyCell = (row, { key, isBold }) => {
    if (isValidElement(row[key])) return row[key];
    const isHighlighted = row.key === highlightedRowKey;
    return (
      <Text
        variant="small"
        isTabular
        weight={isBold || row.isBold || isHighlighted ? 'bold' : 'medium'}
        color={isHighlighted || row.isSelected ? 'accentText' : 'text'}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.text}
      >
        {row[key]}
      </Text>
    );
  };

  return (
    <Card role="table" aria-label={label} style={[styles.table, style]}>
      <Row columns={columns} cellRole="columnheader" renderCell={renderHeaderCell} />
      {rows.map(row => (
        <Row
          key={row.key}
          columns={columns}
          cellRole="cell"
          renderCell={column => renderBodyCell(row, column)}
          {...(row.onPress && { onPress: row.onPress, 'aria-selected': row.isSelected })}
          style={[
            styles.bodyRow,
            row.onPress && styles.pressableRow,
            row.isSelected && styles.selectedRow,
          ]}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  table: { gap: 0, paddingVertical: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingVertical: 7 },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  pressableRow: {
    paddingVertical: 2,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  selectedRow: { backgroundColor: colors.accentContainer },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  trailingCell: { justifyContent: 'flex-end' },
  text: { flexShrink: 1 },
}));
