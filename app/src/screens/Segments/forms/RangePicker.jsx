import { moveBound, resolvePressedIndex } from '@lapwing/shared/segments/rangeSelection.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/content/Badge.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { SegmentedControl } from '../../../components/controls/SegmentedControl.jsx';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { showToast } from '../../../components/overlay/Toast.jsx';
import { useGetActivityQuery } from '../../../data/detail/detailApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { BoundSlider } from './BoundSlider.jsx';

const BOUNDS = ['startIndex', 'endIndex'];

/** Chooses `range`, `{startIndex, endIndex}`, of a `route` from buildSelectableRoute. */
export function RangePicker({ activityId, route, range, onChange }) {
  const { t } = useTranslation('segments');
  const { formatQuantity } = useFormatter();
  const sport = useGetActivityQuery(activityId).data?.sport;
  const [activeBound, setActiveBound] = useState('startIndex');
  const lengthM = route.distM[range.endIndex] - route.distM[range.startIndex];

  function handleTrackPress(pressedIndex) {
    const index = resolvePressedIndex(route, range, activeBound, pressedIndex);
    if (index === null) showToast({ message: t('form.noLaterPass'), tone: 'warning' });
    else onChange(moveBound(range, activeBound, index));
    setActiveBound('endIndex');
  }

  return (
    <Card style={styles.card}>
      <TrackMap
        label={t('form.map')}
        activityId={activityId}
        track={route}
        highlight={range}
        isInteractive
        onTrackPress={handleTrackPress}
        style={styles.map}
      >
        <Badge
          tone="accent"
          label={t('form.length', { length: formatQuantity('distance', lengthM, { sport }) })}
          style={styles.length}
        />
      </TrackMap>
      <View style={styles.controls}>
        <View style={styles.pressTarget}>
          <Text variant="small" color="textSecondary">
            {t('form.pressTarget')}
          </Text>
          <SegmentedControl
            label={t('form.pressTarget')}
            options={BOUNDS.map(bound => ({ value: bound, label: t(`form.${bound}.label`) }))}
            value={activeBound}
            onChange={setActiveBound}
          />
        </View>
        {BOUNDS.map(bound => (
          <BoundSlider
            key={bound}
            bound={bound}
            sport={sport}
            index={range[bound]}
            distancesM={route.distM}
            onChange={index => onChange(moveBound(range, bound, index))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  map: { flexGrow: 1, minHeight: 220 },
  length: { position: 'absolute', top: spacing.sm, right: spacing.sm, pointerEvents: 'none' },
  controls: { gap: spacing.xxs, padding: spacing.sm, paddingLeft: spacing.lg },
  pressTarget: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
});
