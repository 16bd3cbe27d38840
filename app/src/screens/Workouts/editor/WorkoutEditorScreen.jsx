import { workoutSchema } from '@lapwing/shared/workouts/workoutSchema.js';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSportOptions } from '../../../components/activity/SportIcon.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { ChoiceField } from '../../../components/form/ChoiceField.jsx';
import { FormLoader } from '../../../components/form/FormLoader.jsx';
import { FormScreen } from '../../../components/form/FormScreen.jsx';
import { useSubmitChange } from '../../../components/form/useSubmitChange.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { showErrorToast, showToast } from '../../../components/overlay/Toast.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { selectRecordSettings } from '../../../data/record/recordSettingsSlice.js';
import {
  useListWorkoutsQuery,
  useSaveWorkoutMutation,
} from '../../../data/workouts/workoutsApi.js';
import { INITIAL_STEPS, StepsField } from './StepsField.jsx';
import { SummaryCard } from './SummaryCard.jsx';

function ActionMenu({ form, workout: { id, name } }) {
  const { t } = useTranslation('workouts');
  const menu = useOverlay();
  const [saveWorkout] = useSaveWorkoutMutation();
  const submitChange = useSubmitChange();
  const actions = {
    saveCopy: form.handleSubmit(async values => {
      await saveWorkout(values).unwrap();
      showToast({ tone: 'success', message: t('editor.copied') });
    }),
    async delete() {
      form.reset();
      await submitChange(t('editor.deleted', { name }), 'workouts.deleteWorkout', id);
    },
  };
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('editor.more')} onPress={menu.open} />
      <OptionSheet
        isVisible={menu.isVisible}
        title={name}
        options={[
          { value: 'saveCopy', icon: 'content-copy', label: t('editor.saveCopy') },
          {
            value: 'delete',
            icon: 'trash-can-outline',
            label: t('editor.delete'),
            isDestructive: true,
          },
        ]}
        onSelect={actionName => actions[actionName]().catch(showErrorToast)}
        onClose={menu.close}
      />
    </>
  );
}

function WorkoutForm({ initialWorkout }) {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const [saveWorkout] = useSaveWorkoutMutation();
  const [workout] = useState(initialWorkout);
  const form = useZodForm(workoutSchema, {
    defaultValues: pick(workout, ['name', 'sport', 'steps']),
  });
  const { control } = form;
  const id = workout.isReadyMade ? undefined : workout.id;

  async function handleSubmit(values, changes) {
    await saveWorkout(id ? { id, ...changes } : values).unwrap();
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(id ? 'editor.title' : 'list.add')}
      submitLabel={t('editor.save')}
      headerAction={id && <ActionMenu form={form} workout={workout} />}
      onSubmit={handleSubmit}
    >
      <SummaryCard control={control} />
      <StepsField control={control} sport={useWatch({ control, name: 'sport' })} />
      <ChoiceField
        control={control}
        name="sport"
        label={t('record:sport')}
        options={useSportOptions()}
      />
    </FormScreen>
  );
}

/** Edits the route's `workoutId`. A ready-made workout is saved as a new one. */
export function WorkoutEditorScreen({ route }) {
  const { t } = useTranslation('workouts');
  const { sport } = useSelector(selectRecordSettings);
  const findWorkout = workouts =>
    workouts.find(({ id }) => id === route.params?.workoutId) ?? {
      name: '',
      sport,
      steps: INITIAL_STEPS,
    };
  return (
    <FormLoader title={t('workout')} query={useListWorkoutsQuery()}>
      {workouts => <WorkoutForm initialWorkout={findWorkout(workouts)} />}
    </FormLoader>
  );
}
