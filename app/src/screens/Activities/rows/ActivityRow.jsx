import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRowValue, listRowMetrics } from '../../../components/activity/describeRow.js';
import { RouteThumbnail } from '../../../components/activity/RouteThumbnail.jsx';
import { getSportLabel, SportIcon } from '../../../components/activity/SportIcon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { CheckMark } from '../../../components/controls/CheckRow.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { joinValueAndUnit } from '../../../i18n/numberFormat.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { SwipeableCard } from './SwipeableCard.jsx';

const ADDED_SORT_FIELDS = ['avgSpeedMps', 'ascentM', 'avgPowerW', 'trainingLoad'];
const MAX_DATE_FONT_SCALE = 1.15;

/** Below a month header the weekday suffices; in any other order the row needs its month and year. */
function RowDate({ localDate, hasMonthHeader }) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const caption = hasMonthHeader
    ? formatDate(localDate, { style: 'weekday' })
    : formatDate(localDate, { style: 'monthYear' }).replace(' ', '\n');
  const dayText = formatDate(localDate, { style: 'day' });
  return (
    <View aria-hidden style={styles.date}>
      <Text variant="title" align="center" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
        {dayText}
      </Text>
      <Text
        variant="label"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
      >
        {caption}
      </Text>
    </View>
  );
}

function useRowTexts(row, sortField) {
  const { t } = useTranslation('list');
  const formatter = useFormatter();
  const metrics = listRowMetrics(formatter, row);
  const sportText = getSportLabel(row, t);
  const caption = row.place ?? (row.isIndoor ? t('indoor.true') : sportText);
  const sortText =
    ADDED_SORT_FIELDS.includes(sortField) &&
    t(`row.${sortField}`, { value: joinValueAndUnit(formatRowValue(formatter, row, sortField)) });
  const label = [
    row.title,
    sportText,
    formatter.formatDate(row.localDate),
    row.place,
    ...metrics.map(joinValueAndUnit),
    sortText,
  ];
  return { metrics, caption, sortText, label: label.filter(Boolean).join(', ') };
}

export const ActivityRow = memo(function ActivityRow({
  row,
  sortField,
  isSelecting,
  isSelected,
  hasThumbnail,
  onOpen,
  onToggle,
  onDelete,
}) {
  const styles = useStyles();
  const { metrics, caption, sortText, label } = useRowTexts(row, sortField);
  // The tick takes the room of the third value.
  const shownMetrics = useIsNarrow() && isSelecting ? metrics.slice(0, 2) : metrics;
  return (
    <View style={styles.row}>
      <RowDate localDate={row.localDate} hasMonthHeader={sortField === 'date'} />
      <SwipeableCard
        activityId={row.id}
        label={label}
        isSelecting={isSelecting}
        isSelected={isSelected}
        onOpen={() => onOpen(row)}
        onToggle={() => onToggle(row)}
        onDelete={() => onDelete([row.id])}
      >
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <SportIcon sport={row.sport} subSport={row.subSport} size={18} />
            <Text weight="bold" numberOfLines={1} style={styles.texts}>
              {row.title}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {sortText && (
              <Text variant="caption" weight="bold" color="accentText">{`${sortText} · `}</Text>
            )}
            {caption}
          </Text>
          <View style={styles.metrics}>
            {shownMetrics.map(({ field, value, unit }, index) => (
              <Text
                key={index}
                variant="small"
                weight="bold"
                color={field === sortField ? 'accentText' : 'text'}
                style={styles[field]}
              >
                {value}
                <Text variant="small" color="textSecondary">
                  {unit && ` ${unit}`}
                </Text>
              </Text>
            ))}
          </View>
        </View>
        {hasThumbnail && row.routeOutline !== null && (
          <RouteThumbnail outline={row.routeOutline} sport={row.sport} />
        )}
        {isSelecting && <CheckMark isChecked={isSelected} size={26} />}
      </SwipeableCard>
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingBottom: spacing.xs },
  date: { width: 44, marginRight: spacing.xxs },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 9 },
  distanceM: { minWidth: 53 },
  durationS: { minWidth: 50 },
}));
