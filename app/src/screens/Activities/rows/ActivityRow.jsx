import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRowValue, listRowMetrics } from '../../../components/activity/describeRow.js';
import { RouteThumbnail } from '../../../components/activity/RouteThumbnail.jsx';
import { RowMarks } from '../../../components/activity/RowMarks.jsx';
import { SportIcon } from '../../../components/activity/SportIcon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { CheckMark } from '../../../components/controls/CheckRow.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { getSportLabel } from '../../../i18n/getSportLabel.js';
import { joinValueAndUnit } from '../../../i18n/numberFormat.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { RowCard, SwipeableCard } from './SwipeableCard.jsx';

const ALWAYS_SHOWN_FIELDS = ['date', 'distanceM', 'durationS', 'avgHr', 'title', 'place', 'sport'];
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
    !ALWAYS_SHOWN_FIELDS.includes(sortField) &&
    t([`row.${sortField}`, 'row.value'], {
      value: joinValueAndUnit(formatRowValue(formatter, row, sortField)),
    });
  const label = [
    row.title,
    sportText,
    formatter.formatDate(row.localDate),
    row.place,
    ...metrics.map(joinValueAndUnit),
    sortText,
    row.isRace && t('views:race.label'),
    row.multisportKey && t('views:multisport.legLabel'),
  ];
  return { metrics, caption, sortText, label: label.filter(Boolean).join(', ') };
}

function RowContent({ row, metrics, caption, sortText, sortField, hasThumbnail }) {
  const styles = useStyles();
  const titleLineCount = useIsNarrow() ? 2 : 1;
  return (
    <>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <SportIcon sport={row.sport} subSport={row.subSport} size={18} />
          <Text weight="bold" numberOfLines={titleLineCount} style={styles.title}>
            {row.title}
          </Text>
          <RowMarks row={row} />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {sortText && (
            <Text variant="caption" weight="bold" color="accentText">{`${sortText} · `}</Text>
          )}
          {caption}
        </Text>
        <View style={styles.metrics}>
          {metrics.map(({ field, value, unit }, index) => (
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
    </>
  );
}

/** A row that only opens its activity. With `showsTime`, its start time takes the place of its date. */
export function ActivityLinkRow({ row, showsTime, onOpen }) {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { label, ...texts } = useRowTexts(row, 'date');
  const timeText = formatDate(row.startTimeMs, { style: 'time', utcOffsetS: row.utcOffsetS });
  return (
    <View style={styles.linkRow}>
      {showsTime ? (
        <Text
          variant="small"
          weight="bold"
          align="center"
          maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
          style={styles.date}
        >
          {timeText}
        </Text>
      ) : (
        <RowDate localDate={row.localDate} />
      )}
      <RowCard aria-label={label} onPress={() => onOpen(row)}>
        <RowContent {...texts} row={row} hasThumbnail={!useIsNarrow()} />
      </RowCard>
    </View>
  );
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
  const { metrics, label, ...texts } = useRowTexts(row, sortField);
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
        <RowContent
          {...texts}
          row={row}
          metrics={shownMetrics}
          sortField={sortField}
          hasThumbnail={hasThumbnail}
        />
        {isSelecting && <CheckMark isChecked={isSelected} size={26} />}
      </SwipeableCard>
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingBottom: spacing.xs },
  date: { width: 44, marginRight: spacing.xxs },
  linkRow: { flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.xs },
  texts: { flex: 1 },
  title: { flexShrink: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 9 },
  distanceM: { minWidth: 53 },
  durationS: { minWidth: 50 },
}));
