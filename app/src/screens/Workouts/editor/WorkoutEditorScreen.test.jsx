import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { screen } from '@testing-library/react-native';
import { WorkoutEditorScreen } from './WorkoutEditorScreen.jsx';

async function renderEditor(steps) {
  const dependencies = await createTestDependencies();
  const { workouts } = dependencies.services;
  const { id } = await workouts.createWorkout({ name: 'Hills', sport: 'run', steps });
  await renderScreen(WorkoutEditorScreen, { dependencies, params: { workoutId: id } });
  await screen.findByText('Hills');
  return { workouts, id };
}

it('reorders steps, and keeps a name that arrived by sync meanwhile', async () => {
  const { workouts, id } = await renderEditor([{ kind: 'work' }, { kind: 'warmUp' }]);
  await workouts.updateWorkout(id, { name: 'Long hills' });
  await pressButton('Move or remove Warm-up');
  await pressButton('Move up');
  await pressButton('Save workout');
  expect(await workouts.listWorkouts()).toMatchObject([
    { name: 'Long hills', steps: [{ kind: 'warmUp' }, { kind: 'work' }] },
  ]);
});

it('refuses too many steps, and then none', async () => {
  const steps = [{ kind: 'work' }, { kind: 'work' }, { kind: 'work' }, { kind: 'recovery' }];
  const { workouts } = await renderEditor([{ kind: 'repeat', count: 50, steps }]);
  await pressButton('One repetition more');
  await pressButton('Save workout');
  expect(await screen.findByText(/at most 200 steps/)).toBeOnTheScreen();
  await pressButton('Move or remove Repeat');
  await pressButton('Remove');
  expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
  expect(await workouts.listWorkouts()).toMatchObject([{ steps: [{ count: 50 }] }]);
});
