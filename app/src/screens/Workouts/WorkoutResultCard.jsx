import { compareLapToTarget } from '@lapwing/shared/workouts/workoutSteps.js';
import { compact } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { getStepTitle } from '../../i18n/workoutText.js';
import { spacing } from '../../theme/tokens.js';
import { StepMarker, ValueWithUnit } from './StepParts.jsx';
import { useWorkoutFormat } from './useWorkoutFormat.js';

const INITIAL_ROW_COUNT = 14;

function StepLapRow({ lap, metric, value, verdict, sport }) {
  const { t } = useTranslation('workouts');
  const { formatDuration, formatQuantity } = useFormatter();
  const { formatMetricParts, formatTarget } = useWorkoutFormat(sport);
  const { name, step, target, durationS, distanceM } = lap;
  const totals = [
    formatDuration(durationS),
    distanceM && formatQuantity('distance', distanceM, { sport }),
  ];
  return (
    <ListRow
      accessible
      leading={<StepMarker kind={step.kind} />}
      title={getStepTitle({ ...step, name })}
      caption={compact([compact(totals).join(' · '), target && formatTarget(target)]).join('\n')}
      trailing={
        <View style={styles.result}>
          {value !== null && <ValueWithUnit {...formatMetricParts(metric, value)} />}
          {verdict && (
            <Badge
              tone={verdict === 'onTarget' ? 'success' : 'warning'}
              label={t(`verdicts.${verdict}`, { context: metric })}
            />
          )}
        </View>
      }
    />
  );
}

/** Each lap that was a workout step, against its target. Null for any other activity. */
export function WorkoutResultCard({ activity: { laps, sport } }) {
  const { t } = useTranslation('workouts');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const results = laps
    .filter(lap => lap.step)
    .map(lap => ({ lap, ...compareLapToTarget(lap, lap.target) }));
  if (results.length === 0) return null;
  const total = results.filter(({ verdict }) => verdict).length;
  const count = results.filter(({ verdict }) => verdict === 'onTarget').length;
  return (
    <>
      <SectionLabel
        title={t('result.title')}
        caption={total > 0 && t('result.summary', { count, total })}
      />
      <ListCard>
        {results.slice(0, rowCount).map(result => (
          <StepLapRow key={result.lap.index} {...result} sport={sport} />
        ))}
      </ListCard>
      {results.length > rowCount && (
        <TextButton
          label={t('result.showAll', { count: results.length })}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: 2, paddingVertical: spacing.sm },
});
