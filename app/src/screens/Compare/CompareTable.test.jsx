import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { screen } from '@testing-library/react-native';
import { useValueFormat } from '../../components/activity/useValueFormat.js';
import { CompareTable } from './CompareTable.jsx';

function ExampleTable() {
  const entries = [
    { letter: 'A', activity: { trainingLoad: 108 } },
    { letter: 'B', activity: { trainingLoad: 0 } },
  ];
  return <CompareTable entries={entries} format={useValueFormat('run')} />;
}

it('shows a missing load, and its difference, as missing', async () => {
  await renderScreen(ExampleTable);
  expect(screen.getByLabelText('Metrics')).toHaveTextContent(/load108––$/);
});
