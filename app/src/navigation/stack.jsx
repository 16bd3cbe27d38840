import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/status/ErrorBoundary.jsx';

export const Stack = createNativeStackNavigator();

// Screens draw their own Header or NavigationBar.
export const SCREEN_OPTIONS = { headerShown: false };

/** A `screenLayout` that confines a rendering error to its screen. */
export function renderInErrorBoundary({ children, navigation, route }) {
  const isFirstRoute = navigation.getState().routes[0]?.key === route.key;
  return (
    <ErrorBoundary onBack={isFirstRoute ? undefined : () => navigation.goBack()}>
      {children}
    </ErrorBoundary>
  );
}

export function renderScreens(componentsByName) {
  return Object.entries(componentsByName).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}
