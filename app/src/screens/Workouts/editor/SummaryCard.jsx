import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { estimateWorkout } from '@lapwing/shared/workouts/estimateWorkout.js';
import { countSteps, MAX_STEP_COUNT } from '@lapwing/shared/workouts/stepLimits.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Metric, MetricRow } from '../../../components/content/Metric.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { TextField } from '../../../components/form/TextField.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { DarkThemeProvider } from '../../../theme/ThemeProvider.jsx';
import { WorkoutProfile } from '../WorkoutProfile.jsx';

function NameHeading({ control, name }) {
  const { t } = useTranslation('workouts');
  const [inputProps, setInputProps] = useState(name ? null : {});
  if (inputProps)
    return <TextField {...inputProps} control={control} name="name" label={t('editor.name')} />;
  return (
    <View style={styles.heading}>
      <Text variant="headline" style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon="pencil-outline"
        variant="tonal"
        label={t('editor.rename')}
        onPress={() => setInputProps({ autoFocus: true })}
      />
    </View>
  );
}

/** The name, shape and estimated totals of the workout in the form. */
export function SummaryCard({ control }) {
  const { t } = useTranslation('workouts');
  const { formatNumber, formatQuantityParts, getUnit } = useFormatter();
  const [name, sport, steps] = useWatch({ control, name: ['name', 'sport', 'steps'] });
  const { durationS, distanceM, workLength } = estimateWorkout({ sport, steps });
  const fractionDigits = Math.min(1, getUnit('distance', sport).fractionDigits);
  const formatDistance = value => formatQuantityParts('distance', value, { sport, fractionDigits });
  const formatMinutes = value => ({
    value: formatNumber(value / SECONDS_PER_MINUTE),
    unit: t('units.min'),
  });
  const formatWork = workLength.type === 'time' ? formatMinutes : formatDistance;
  return (
    <DarkThemeProvider>
      <Card>
        <NameHeading control={control} name={name} />
        {countSteps(steps) <= MAX_STEP_COUNT && (
          <WorkoutProfile workout={{ sport, steps }} height={54} />
        )}
        <MetricRow>
          {distanceM > 0 && (
            <Metric caption={t('editor.estimatedDistance')} {...formatDistance(distanceM)} />
          )}
          <Metric caption={t('editor.estimatedTime')} {...formatMinutes(durationS)} />
          <Metric caption={t('kinds.work')} {...formatWork(workLength.value)} />
        </MetricRow>
      </Card>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
