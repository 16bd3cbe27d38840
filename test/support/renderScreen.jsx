import { AppProviders } from '@lapwing/app/src/AppProviders.jsx';
import { SCREEN_OPTIONS, Stack } from '@lapwing/app/src/navigation/stack.jsx';
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import {
  createSubscribedBillingService,
  createSubscriberServices,
} from '@lapwing/dev/features/subscription/createSubscriberServices.js';
import { NavigationContainer } from '@react-navigation/native';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import { createFakeBaseAdapters } from '../fakes/createFakeBaseAdapters.js';
import { createFakeDatePicker } from '../fakes/createFakeDatePicker.jsx';
import { createFakeFilePicker } from '../fakes/createFakeFilePicker.js';
import { createFakeIncomingFiles } from '../fakes/createFakeIncomingFiles.js';
import { createFakeKeyValueStorage } from '../fakes/createFakeKeyValueStorage.js';
import { createFakeLocale } from '../fakes/createFakeLocale.js';
import { createFakeRecordAdapters } from '../fakes/createFakeRecordAdapters.js';
import { createFakeShareSheet } from '../fakes/createFakeShareSheet.js';
import { FakeMapView } from '../fakes/FakeMapView.jsx';

const openServices = [];

afterEach(async () => {
  await cleanupAsync();
  const closePromises = openServices.splice(0).map(services => services.close());
  // Closing waits for a running job, which may have yielded to a fake timer.
  await Promise.all([...closePromises, jest.advanceTimersByTimeAsync(1)]);
});

/** The real services on in-memory SQLite and fake adapters, closed when the Jest test ends. */
export async function createTestDependencies(overrides = {}) {
  const recordAdapters = createFakeRecordAdapters();
  const baseAdapters = createFakeBaseAdapters();
  const coreAdapters = {
    ...baseAdapters,
    billingService: createSubscribedBillingService(baseAdapters.clock),
    ...recordAdapters.coreAdapters,
    database: await createDatabase(':memory:'),
    ...overrides.coreAdapters,
  };
  const platformAdapters = {
    ...recordAdapters.platformAdapters,
    datePicker: createFakeDatePicker(),
    filePicker: createFakeFilePicker(coreAdapters.fileSystem),
    incomingFiles: createFakeIncomingFiles(),
    keyValueStorage: createFakeKeyValueStorage(),
    locale: createFakeLocale(),
    mapView: FakeMapView,
    shareSheet: createFakeShareSheet(coreAdapters.fileSystem),
    ...overrides.platformAdapters,
  };
  const services = await createSubscriberServices(coreAdapters);
  openServices.push(services);
  return { services, coreAdapters, platformAdapters };
}

/**
 * Renders `Component` as the only screen, inside the app's providers. Resolves the dependencies and
 * `navigationActions`, which collects each action that would leave the screen.
 */
export async function renderScreen(Component, { dependencies, params } = {}) {
  const appDependencies = dependencies ?? (await createTestDependencies());
  const navigationActions = [];
  render(
    <AppProviders {...appDependencies}>
      <NavigationContainer onUnhandledAction={action => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Subject" component={Component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  // The screen mounts once redux-persist has read the stored settings.
  await act(async () => {});
  return { ...appDependencies, navigationActions };
}
