import { SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { clamp } from 'es-toolkit/math';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRowValue } from '../../../../components/activity/describeRow.js';
import { getSportIcon } from '../../../../components/activity/SportIcon.jsx';
import { Icon } from '../../../../components/content/Icon.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { Touchable } from '../../../../components/controls/Touchable.jsx';
import { getSportLabel } from '../../../../i18n/getSportLabel.js';
import { joinValueAndUnit } from '../../../../i18n/numberFormat.js';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { createStyles } from '../../../../theme/createStyles.js';
import { useTheme } from '../../../../theme/ThemeProvider.jsx';

export const MAX_GRID_FONT_SCALE = 1.15;

const MAX_MARK_COUNTS = { narrow: 2, wide: 3 };
const MIN_MARK_SIZE = 18;
const MAX_MARK_SIZE = 28;

// A day's only activity grows with its duration, up to three hours.
const getMarkSize = ({ durationS }) =>
  clamp(Math.round(16 + (4 * durationS) / SECONDS_PER_HOUR), MIN_MARK_SIZE, MAX_MARK_SIZE);

export const DayCell = memo(function DayCell({
  day: { date, rows },
  isWide,
  isToday,
  isMuted,
  isSelected,
  onSelect,
}) {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const maxMarkCount = MAX_MARK_COUNTS[isWide ? 'wide' : 'narrow'];
  const shownRows = rows.length > maxMarkCount ? rows.slice(0, maxMarkCount - 1) : rows;
  const label = [
    formatter.formatDate(date, { style: 'weekdayDate' }),
    ...(isToday ? [t('calendar.today')] : []),
    ...rows.map(row => getSportLabel(row, t)),
  ].join(', ');
  const plainColor = isMuted ? 'textSecondary' : 'text';
  const dayColor = isSelected ? 'accentText' : plainColor;

  function renderMark(row) {
    const size = isWide || rows.length > 1 ? MIN_MARK_SIZE : getMarkSize(row);
    const sizeStyle = { width: size, lineHeight: size, borderRadius: size / 2 };
    const mark = (
      <Icon
        key={row.id}
        name={getSportIcon(row)}
        size={Math.round(size * 0.68)}
        color="surface"
        style={[
          styles.mark,
          sizeStyle,
          { backgroundColor: colors.sports[row.sport] },
          isMuted && styles.muted,
        ]}
      />
    );
    if (!isWide) return mark;
    const value = formatRowValue(formatter, row, row.distanceM > 0 ? 'distanceM' : 'durationS');
    return (
      <View key={row.id} style={styles.line}>
        {mark}
        <Text
          variant="caption"
          weight="semiBold"
          color={plainColor}
          numberOfLines={1}
          style={styles.value}
        >
          {joinValueAndUnit(value)}
        </Text>
      </View>
    );
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(date)}
      style={[styles.cell, isWide && styles.wideCell, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        weight={isMuted ? 'medium' : 'bold'}
        align="center"
        color={isToday ? 'surface' : dayColor}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[styles.day, isToday && styles.today]}
      >
        {Number(date.slice(-2))}
      </Text>
      <View style={isWide ? styles.lines : styles.marks}>
        {shownRows.map(renderMark)}
        {rows.length > shownRows.length && (
          <Text variant="caption" weight="bold" color="textSecondary" maxFontSizeMultiplier={1}>
            {t('calendar.overflow', { count: rows.length - shownRows.length })}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: 1,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  wideCell: {
    minHeight: 96,
    alignItems: 'flex-start',
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xxs,
    paddingLeft: spacing.xxs,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentContainer },
  day: { minWidth: 26, overflow: 'hidden', borderRadius: spacing.sm },
  today: { backgroundColor: colors.text },
  marks: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 1 },
  mark: { overflow: 'hidden', textAlign: 'center' },
  muted: { opacity: 0.45 },
  lines: { alignSelf: 'stretch', gap: 3, paddingTop: spacing.xxs, paddingLeft: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  value: { flex: 1 },
}));
