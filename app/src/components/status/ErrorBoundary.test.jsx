import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from '../content/Text.jsx';
import { ErrorBoundary } from './ErrorBoundary.jsx';

test('the error boundary offers Back, and Retry renders the screen again', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const onBack = jest.fn();
  let shouldThrow = true;
  function FailingContent() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderScreen(() => (
    <ErrorBoundary onBack={onBack}>
      <FailingContent />
    </ErrorBoundary>
  ));
  consoleSpy.mockRestore();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  expect(onBack).toHaveBeenCalledTimes(1);

  shouldThrow = false;
  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
