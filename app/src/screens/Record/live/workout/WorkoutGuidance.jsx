import { getLengthUnit } from '@lapwing/shared/workouts/lengthUnits.js';
import { compact } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../../../components/content/Card.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { SpreadRow } from '../../../../components/layout/SpreadRow.jsx';
import { ProgressBar } from '../../../../components/progress/ProgressBar.jsx';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { getStepTitle } from '../../../../i18n/workoutText.js';
import { LIGHT_COLORS } from '../../../../theme/colors.js';
import { createStyles } from '../../../../theme/createStyles.js';
import { useTheme } from '../../../../theme/ThemeProvider.jsx';
import { spacing } from '../../../../theme/tokens.js';
import { getStepColor, StepMarker, ValueWithUnit } from '../../../Workouts/StepParts.jsx';
import { useWorkoutFormat } from '../../../Workouts/useWorkoutFormat.js';
import { WorkoutProfile } from '../../../Workouts/WorkoutProfile.jsx';
import { CompactMetrics } from '../CompactMetrics.jsx';
import { FittedValue } from '../LargeValue.jsx';
import { TargetCard } from './TargetCard.jsx';

const COUNTDOWN_VARIANTS = ['countdown', 'timer', 'displayLarge'];
// A lower screen has no room for the largest countdown above the target.
const MIN_TALL_HEIGHT = 780;
const MAX_HEADLINE_LENGTH = 16;

/** What is left of the step, or the time in a step that ends on Lap. */
function Countdown({ recording: { sport, lap, hasDistance }, step: { length }, remainder }) {
  const { t } = useTranslation('workouts');
  const { unitSystem, formatDuration, formatNumber } = useFormatter();
  const { width, height } = useSafeAreaFrame();

  function describeRemainder() {
    if (length?.type === 'time') return [formatDuration(Math.ceil(remainder)), t('live.left.time')];
    if (!length || !hasDistance) return [formatDuration(lap.durationS), t('live.untilLap')];
    const { name, fromStored, fractionDigits } = getLengthUnit(length.value, unitSystem, sport);
    return [formatNumber(fromStored(remainder), { fractionDigits }), t(`live.left.${name}`)];
  }

  const [value, caption] = describeRemainder();
  return (
    <View accessible style={useStyles().countdown}>
      <FittedValue
        value={value}
        variants={COUNTDOWN_VARIANTS.slice(height < MIN_TALL_HEIGHT ? 1 : 0)}
        width={width - 2 * spacing.lg}
      />
      <Text variant="subtitle" weight="semiBold" color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

function NextStepCard({ step, sport }) {
  const { t } = useTranslation('workouts');
  const styles = useStyles();
  const { formatLengthParts } = useWorkoutFormat(sport);
  return (
    <Card accessible style={styles.nextCard}>
      <Text variant="label" color="textSecondary">
        {t('live.next')}
      </Text>
      {step && <StepMarker kind={step.kind} />}
      <Text
        variant="subtitle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.nextTitle}
      >
        {step ? getStepTitle(step) : t('live.end')}
      </Text>
      {step && <ValueWithUnit {...formatLengthParts(step.length)} />}
    </Card>
  );
}

/** The fields beside the timer: those that are measured, and that the target does not show. */
function listFieldNames({ hasDistance }, { hr, powerW }, metric) {
  return compact([
    hasDistance && 'distance',
    hr !== null && metric && metric !== 'hr' && 'heartRate',
    powerW !== null && metric !== 'power' && 'recentPower',
    hasDistance && (metric === 'pace' ? 'lapSpeed' : 'speed'),
    hr !== null && !metric && 'heartRate',
  ]).slice(0, metric ? 2 : 3);
}

/** The live view during a workout's step. */
export function WorkoutGuidance({ recording, sensorValues }) {
  const { t } = useTranslation('workouts');
  const styles = useStyles();
  const { sport, guidance } = recording;
  const { stepIndex, step, nextStep, remainder, reading } = guidance.workout;
  // Each snapshot holds a new copy.
  const [workout] = useState(guidance.workout.workout);
  const { formatLength } = useWorkoutFormat(sport);
  const color = getStepColor(useTheme().colors, step.kind);
  const fraction = step.length ? 1 - remainder / step.length.value : 0;
  const title = getStepTitle(step);
  const titleVariant = title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline';
  const kindName = t(`kinds.${step.kind}`);
  return (
    <>
      <SpreadRow>
        <Text role="heading" variant={titleVariant} numberOfLines={2}>
          {title}
        </Text>
        <View style={[styles.pill, { backgroundColor: color }]}>
          <Text variant="small" weight="bold" color={LIGHT_COLORS.text} maxFontSizeMultiplier={1.4}>
            {compact([title !== kindName && kindName, formatLength(step.length)]).join(' · ')}
          </Text>
        </View>
      </SpreadRow>
      <WorkoutProfile workout={workout} height={32} stepIndex={stepIndex} fraction={fraction} />
      <Countdown recording={recording} step={step} remainder={remainder} />
      {step.length && (
        <ProgressBar label={t('live.progress')} fraction={fraction} color={color} height={8} />
      )}
      {step.target && <TargetCard target={step.target} reading={reading} sport={sport} />}
      <NextStepCard step={nextStep} sport={sport} />
      <CompactMetrics
        recording={recording}
        sensorValues={sensorValues}
        fieldNames={listFieldNames(recording, sensorValues, step.target?.metric)}
      />
    </>
  );
}

const useStyles = createStyles(({ radii }) => ({
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
  countdown: { flexGrow: 1, justifyContent: 'center' },
  nextCard: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  nextTitle: { flex: 1 },
}));
