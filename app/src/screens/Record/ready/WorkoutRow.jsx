import {
  expandSteps,
  getAcceptedRange,
  resolveTarget,
} from '@lapwing/shared/workouts/workoutSteps.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { WorkoutProfile } from '../../Workouts/WorkoutProfile.jsx';

/** The `workout` of the next recording, or null, and the way to choose one. */
export function WorkoutRow({ workout }) {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="timer-outline" color={useTheme().colors.sports.row} />}
      title={t('workout')}
      caption={workout?.name ?? t('ready.none')}
      trailing={workout && <WorkoutProfile workout={workout} height={22} style={styles.profile} />}
      onPress={() => navigation.navigate('Workouts', { isChoosing: true })}
    />
  );
}

/** Says before Start what `workout` needs and this recording lacks. */
export function WorkoutNotices({ workout, targetReferences, hasDistance }) {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const steps = expandSteps(workout.steps);
  const metric = steps.find(
    ({ target }) => target && !getAcceptedRange(resolveTarget(target, targetReferences)),
  )?.target.metric;
  return (
    <>
      {(metric === 'power' || metric === 'pace') && (
        <Notice
          message={t(`ready.missing.${metric}`)}
          actionLabel={t('ready.setUp')}
          onActionPress={() => navigation.navigate(metric === 'power' ? 'AthleteProfile' : 'Zones')}
        />
      )}
      {!hasDistance && steps.some(({ length }) => length?.type === 'distance') && (
        <Notice message={t('ready.needsDistance')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ profile: { width: '42%' } });
