import { useNavigation } from '@react-navigation/native';
import { estimateWorkout } from '@lapwing/shared/workouts/estimateWorkout.js';
import { countSteps } from '@lapwing/shared/workouts/stepLimits.js';
import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Card } from '../../components/content/Card.jsx';
import { Icon } from '../../components/content/Icon.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button, ButtonRow } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { Touchable } from '../../components/controls/Touchable.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { chooseWorkout, selectRecordSettings } from '../../data/record/recordSettingsSlice.js';
import { useChosenWorkout, useListWorkoutsQuery } from '../../data/workouts/workoutsApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { createStyles } from '../../theme/createStyles.js';
import { WorkoutProfile } from './WorkoutProfile.jsx';

function WorkoutCard({ workout, isChosen, onChoose }) {
  const { t } = useTranslation('workouts');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatShortDuration } = useFormatter();
  const { id: workoutId, name, sport, steps, isReadyMade } = workout;
  const { durationS } = estimateWorkout(workout);
  const sizeText =
    durationS > 0
      ? t('list.duration', { duration: formatShortDuration(durationS) })
      : t('list.stepCount', { count: countSteps(steps) });
  const choiceProps = onChoose && { role: 'radio', 'aria-checked': isChosen };
  const openEditor = () => navigation.navigate('WorkoutEditor', { workoutId });
  return (
    <Card style={[styles.card, isChosen && styles.chosenCard]}>
      <Touchable
        {...choiceProps}
        onPress={onChoose ? () => onChoose(workout) : openEditor}
        style={styles.content}
      >
        <ListRow
          leading={<SportIcon sport={sport} hasTile />}
          title={name}
          caption={`${t(`sports.${sport}`)} · ${sizeText}`}
          trailing={isChosen && <Icon name="check" color="accentText" />}
        />
        <WorkoutProfile workout={workout} height={24} />
      </Touchable>
      {onChoose && (
        <IconButton
          icon="pencil-outline"
          variant="tonal"
          label={t(isReadyMade ? 'list.customize' : 'list.edit', { name })}
          onPress={openEditor}
        />
      )}
    </Card>
  );
}

/** Lists workouts. With the route's `isChoosing`, a press chooses one for the next recording. */
export function WorkoutsScreen({ route }) {
  const { t } = useTranslation('workouts');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { sport } = useSelector(selectRecordSettings);
  const chosenId = useChosenWorkout()?.id;
  const isChoosing = Boolean(route.params?.isChoosing);

  function handleChoose(workout) {
    dispatch(chooseWorkout(workout));
    navigation.goBack();
  }

  const renderCards = workouts =>
    partition(workouts, workout => workout.sport === sport)
      .flat()
      .map(workout => (
        <WorkoutCard
          key={workout.id}
          workout={workout}
          isChosen={isChoosing && workout.id === chosenId}
          onChoose={isChoosing ? handleChoose : null}
        />
      ));

  function renderSections(workouts) {
    const [readyMadeWorkouts, ownWorkouts] = partition(workouts, workout => workout.isReadyMade);
    return (
      <>
        {isChoosing && chosenId && (
          <Button
            variant="tonal"
            icon="close"
            isCompact
            label={t('list.none')}
            onPress={() => handleChoose(null)}
          />
        )}
        <SectionLabel title={t('list.own')} />
        {ownWorkouts.length === 0 && <Text color="textSecondary">{t('list.empty')}</Text>}
        {renderCards(ownWorkouts)}
        <SectionLabel title={t('list.readyMade')} />
        {renderCards(readyMadeWorkouts)}
      </>
    );
  }

  return (
    <Screen
      header={<NavigationBar title={t('title')} />}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            isCompact
            label={t('list.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            isCompact
            label={t('list.add')}
            onPress={() => navigation.navigate('WorkoutEditor')}
          />
        </ButtonRow>
      }
    >
      <QueryView query={useListWorkoutsQuery()}>{renderSections}</QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.md,
  },
  chosenCard: { borderColor: colors.accentText },
  content: { flex: 1 },
}));
