import { App } from '@lapwing/app/src/App.jsx';
import { navigationRef } from '@lapwing/app/src/navigation/tabs.js';
import { act, render, screen } from '@testing-library/react-native';
import { createTestDependencies } from './renderScreen.jsx';

/** Renders the whole app and opens the route `routeName`. Resolves the dependencies. */
export async function renderApp({ dependencies, routeName, params } = {}) {
  const appDependencies = dependencies ?? (await createTestDependencies());
  render(<App {...appDependencies} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  if (routeName) await act(async () => navigationRef.navigate(routeName, params));
  return appDependencies;
}
