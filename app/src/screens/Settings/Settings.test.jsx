import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { renderApp } from '@lapwing/test/support/renderApp.jsx';
import { createTestDependencies } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

test('shows the progress of a recalculation until it finishes', async () => {
  const dependencies = await createTestDependencies();
  const subscribeSpy = jest.spyOn(dependencies.services, 'subscribe');
  await renderApp({ dependencies, routeName: 'Settings' });
  const emitProgress = isFinished =>
    act(async () => {
      const progress = { kind: 'recalculation', completedCount: 500, totalCount: 2000, isFinished };
      for (const [listener] of subscribeSpy.mock.calls)
        listener({ type: 'taskProgress', ...progress });
    });

  await emitProgress(false);
  expect(screen.getByText(/500 of 2,000 done/)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: /Updating zones/ })).toHaveAccessibilityValue({
    now: 25,
  });

  await emitProgress(true);
  expect(screen.queryByText(/Updating zones/)).toBeNull();
});

test('zones that are saved unchanged still follow the profile', async () => {
  const { services } = await renderApp({ routeName: 'Zones', params: { sport: 'swim' } });

  await pressButton('Edit Heart rate zones');
  expect(await screen.findByLabelText('Z2 Endurance')).toHaveDisplayValue('138');
  await pressButton('Save');

  expect(await screen.findByText('From your profile')).toBeOnTheScreen();
  expect((await services.athlete.listZoneSets()).filter(zoneSet => zoneSet.isCustom)).toEqual([]);
});

test('refuses a zone above the maximum heart rate', async () => {
  await renderApp({ routeName: 'ZoneEditor', params: { sport: 'run', metric: 'hr' } });
  await fireEventAsync.changeText(await screen.findByLabelText(/^Z5/), '191');
  await pressButton('Save');
  expect(screen.getByText(/above the maximum heart rate/)).toBeOnTheScreen();
});

test('saving the weight keeps a change that arrived while the form was open', async () => {
  const { services } = await renderApp({ routeName: 'Settings' });
  await pressButton('Edit');
  await fireEventAsync.changeText(await screen.findByLabelText('Weight'), '72.5');
  await act(() => services.athlete.updateProfile({ maxHr: 181 }));
  await pressButton('Save');
  expect(await screen.findByText(/^72\.5/)).toBeOnTheScreen();
  expect(await services.athlete.getProfile()).toMatchObject({ maxHr: 181, weightKg: 72.5 });
});
