import { getZoomRange } from '@lapwing/shared/chart/rangeSelection.js';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeValue } from '../../../components/activity/activityValues.js';
import { Text } from '../../../components/content/Text.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../../theme/tokens.js';
import { useTrack } from '../track/trackModel.js';
import { toTimeRange, useRangeSelection, useSelectionTotals } from './selection.js';

const TITLE_FIELDS = ['distanceM', 'durationS'];
const AVERAGE_FIELDS = ['avgSpeedMps', 'ascentM', 'avgHr', 'avgPowerW', 'avgCadence'];

const joinValues = (totals, fields, format) =>
  fields
    .filter(field => totals[field] > 0 || (field === 'ascentM' && totals.ascentM === 0))
    .map(
      field => (field === 'ascentM' ? '+' : '') + describeValue(field, totals[field], format).text,
    )
    .join(' · ');

/** The selection's distance and time, and the laps that it is made of. */
export function RangeTitle({ totals }) {
  const { format } = useTrack();
  const label = useRangeSelection(selection => selection?.label);
  return (
    <View style={styles.title}>
      <Text testID="range-title" variant="subtitle" color="accentText" maxFontSizeMultiplier={1.3}>
        {totals ? joinValues(totals, TITLE_FIELDS, format) : format.formatter.formatNumber(null)}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {totals === null ? format.t('repair:range.paused') : label}
      </Text>
    </View>
  );
}

/** The chips that start a selection, or act on it. */
export function RangeActions() {
  const { t } = useTranslation('repair');
  const { navigate } = useNavigation();
  const { canEdit } = useEntitlement();
  const { activity, activityId, hasMap, times, cursor, selection, shownIndexes, ...zoom } =
    useTrack();
  const hasSelection = useRangeSelection(Boolean);
  const getNextZoom = selected => selected && getZoomRange(selected, activity.axisEndS);
  const canZoom = useRangeSelection(
    selected => !isEqual(getNextZoom(selected) ?? zoom.zoomRange, zoom.zoomRange),
  );
  const isNarrow = useIsNarrow();
  const getIcon = name => (isNarrow ? null : name);
  const getParams = () => ({
    activityId,
    range: hasSelection ? toTimeRange(selection.getValue()) : null,
  });

  /** Selects a third of what is shown, from the cursor if there is one. */
  function startSelection() {
    const { startIndex = 0, endIndex = times.length - 1 } = shownIndexes ?? {};
    const pointCount = Math.ceil((endIndex - startIndex) / 3);
    const index = Math.min(cursor.getValue() ?? startIndex + pointCount, endIndex - pointCount);
    const startS = Math.max(0, Math.round(times[index]));
    selection.setValue({
      startS,
      endS: Math.max(startS + 1, Math.floor(times[index + pointCount])),
    });
    cursor.setValue(null);
  }

  function setZoomRange(range) {
    cursor.setValue(null);
    zoom.setZoomRange(range);
  }

  return (
    <>
      {!hasSelection && (
        <Chip
          icon={getIcon('arrow-expand-horizontal')}
          label={t('range.select')}
          onPress={startSelection}
        />
      )}
      {canZoom && (
        <Chip
          icon={getIcon('magnify-plus-outline')}
          label={t('range.zoom')}
          onPress={() => setZoomRange(getNextZoom(selection.getValue()))}
        />
      )}
      {zoom.zoomRange && (
        <Chip
          icon={getIcon('magnify-minus-outline')}
          label={t('range.zoomOut')}
          onPress={() => setZoomRange(null)}
        />
      )}
      <Chip
        icon={getIcon('wrench-outline')}
        label={t('title')}
        onPress={() => navigate('Repair', getParams())}
      />
      {hasSelection && hasMap && (
        <Chip
          icon={getIcon('flag-checkered')}
          label={t('range.saveSegment')}
          onPress={() => (canEdit ? navigate('NewSegment', getParams()) : navigate('Paywall'))}
        />
      )}
    </>
  );
}

export function ClearRangeButton() {
  const { selection, format } = useTrack();
  return (
    <IconButton
      icon="close"
      variant="tonal"
      size={32}
      label={format.t('repair:range.clear')}
      onPress={() => selection.setValue(null)}
    />
  );
}

/** Below a chart. It is as high with a selection as without, so a tap on a lap moves nothing. */
export function RangeBar() {
  const { t } = useTranslation('repair');
  const { format } = useTrack();
  const hasSelection = useRangeSelection(Boolean);
  const totals = useSelectionTotals();
  return (
    <View style={styles.bar}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          {hasSelection && <RangeTitle totals={totals} />}
          <Text
            testID="range-caption"
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}
          >
            {hasSelection ? joinValues(totals ?? {}, AVERAGE_FIELDS, format) : t('range.hint')}
          </Text>
        </View>
        {hasSelection && <ClearRangeButton />}
      </View>
      <ChipRow isScrollable>
        <RangeActions />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  summary: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
