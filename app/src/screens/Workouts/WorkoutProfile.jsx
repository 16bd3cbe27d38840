import { estimateStep } from '@lapwing/shared/workouts/estimateWorkout.js';
import { expandSteps } from '@lapwing/shared/workouts/workoutSteps.js';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { getStepColor } from './StepParts.jsx';

const HEIGHTS_BY_KIND = { warmUp: '45%', work: '100%', recovery: '28%', coolDown: '45%' };
// The drawn duration of a step that ends on Lap.
const OPEN_STEP_DURATION_S = 180;
// Widths grow less than durations do, so that short steps stay visible.
const WIDTH_EXPONENT = 0.75;
const MAX_GAP = 2;

const StepBar = memo(function StepBar({ kind, flexGrow, isDone, isAhead, fraction }) {
  const styles = useStyles();
  const backgroundColor = getStepColor(useTheme().colors, kind);
  const isCurrent = fraction !== undefined;
  return (
    <View style={[styles.column, { flexGrow }, isCurrent && styles.currentColumn]}>
      <View
        style={[
          styles.bar,
          { height: HEIGHTS_BY_KIND[kind], backgroundColor },
          isDone && styles.done,
          isAhead && styles.ahead,
        ]}
      />
      {isCurrent && <View style={[styles.cursor, { left: `${100 * fraction}%` }]} />}
    </View>
  );
});

/** A workout's steps as bars. With `stepIndex`, a cursor stands `fraction` of the way through that one. */
export function WorkoutProfile({ workout: { steps, sport }, height, stepIndex, fraction, style }) {
  const bars = useMemo(
    () =>
      expandSteps(steps).map(step => ({
        kind: step.kind,
        flexGrow: (estimateStep(step, sport).durationS || OPEN_STEP_DURATION_S) ** WIDTH_EXPONENT,
      })),
    [steps, sport],
  );
  const gap = Math.min(MAX_GAP, (0.7 * height) / bars.length);
  return (
    <View aria-hidden style={[useStyles().row, { height, gap }, style]}>
      {bars.map((bar, index) => (
        <StepBar
          key={index}
          {...bar}
          isDone={index < stepIndex}
          isAhead={index > stepIndex}
          fraction={index === stepIndex ? fraction : undefined}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row' },
  column: { flexBasis: 0, justifyContent: 'flex-end' },
  currentColumn: { zIndex: 1 },
  bar: { borderRadius: 4 },
  done: { opacity: 0.5 },
  ahead: { backgroundColor: colors.mapTrack },
  cursor: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 5,
    marginLeft: -2.5,
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
