import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/status/ErrorBoundary.jsx';

const CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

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

/** Extends a stack router. A save that ends after its screen was closed must not close another. */
export const ignoreClosedScreens = stackRouter => ({
  getStateForAction(state, action, options) {
    const isFromClosedScreen =
      action.source && state.routes.every(route => route.key !== action.source);
    return isFromClosedScreen && CLOSING_ACTION_TYPES.includes(action.type)
      ? state
      : stackRouter.getStateForAction(state, action, options);
  },
});

export function StackNavigator(props) {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderInErrorBoundary}
      UNSTABLE_router={ignoreClosedScreens}
      {...props}
    />
  );
}

export function renderScreens(componentsByName) {
  return Object.entries(componentsByName).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}
