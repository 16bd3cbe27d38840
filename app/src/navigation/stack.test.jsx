import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { renderScreens, StackNavigator } from './stack.jsx';
import { navigationRef } from './tabs.js';

test('a screen that is already closed cannot close or replace the one below it', () => {
  let formNavigation;
  const EmptyScreen = () => null;
  const createListeners = ({ navigation, route }) => ({
    focus: () => route.name === 'Form' && (formNavigation = navigation),
  });
  render(
    <NavigationContainer ref={navigationRef}>
      <StackNavigator screenListeners={createListeners}>
        {renderScreens({ List: EmptyScreen, Detail: EmptyScreen, Form: EmptyScreen })}
      </StackNavigator>
    </NavigationContainer>,
  );
  act(() => navigationRef.navigate('Detail'));
  act(() => navigationRef.navigate('Form'));

  act(() => formNavigation.goBack());
  act(() => formNavigation.goBack());
  act(() => formNavigation.replace('List'));

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['List', 'Detail']);
});
