import {
  chooseUnitSport,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from '@lapwing/shared/analysis/comparison.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ActivityPickerSheet } from '../../components/activity/ActivityPickerSheet.jsx';
import { useValueFormat } from '../../components/activity/useValueFormat.js';
import { Button } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { showToast } from '../../components/overlay/Toast.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useListCompareEntriesQuery } from '../../data/analysis/analysisApi.js';
import { selectTrayIds } from '../../data/analysis/analysisSlice.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { CompareChartCard } from './CompareChartCard.jsx';
import { CompareTable } from './CompareTable.jsx';
import { CompareTray } from './CompareTray.jsx';
import { useCompareActivities } from './useCompareActivities.js';

const ENTRY_LETTERS = 'ABCD';

function Comparison({ storedEntries, onAdd }) {
  const { t } = useTranslation('analysis');
  const { colors } = useTheme();
  const format = useValueFormat(chooseUnitSport(storedEntries.map(entry => entry.activity.sport)));
  const entries = useMemo(
    () =>
      storedEntries.map((entry, index) => ({
        ...entry,
        letter: ENTRY_LETTERS[index],
        color: colors.series[index],
      })),
    [storedEntries, colors],
  );
  const trayKey = entries.map(({ activity }) => activity.id).join();
  return (
    <>
      <CompareTray entries={entries} />
      {entries.length >= MIN_COMPARED_COUNT ? (
        <>
          <CompareChartCard key={trayKey} entries={entries} format={format} />
          <CompareTable entries={entries} format={format} />
        </>
      ) : (
        <EmptyState
          icon="compare-horizontal"
          title={t(entries.length === 0 ? 'compare.emptyTitle' : 'compare.singleTitle')}
          message={t('compare.emptyMessage')}
        >
          <Button label={t('compare.choose')} onPress={onAdd} />
        </EmptyState>
      )}
    </>
  );
}

export function CompareScreen() {
  const { t } = useTranslation('analysis');
  const trayIds = useSelector(selectTrayIds);
  const query = useListCompareEntriesQuery(trayIds);
  const compareActivities = useCompareActivities();
  const picker = useOverlay();

  function startPicking() {
    if (query.data?.length === MAX_COMPARED_COUNT) showToast({ message: t('compare.trayFull') });
    else picker.open();
  }

  const header = (
    <Header hasBackButton title={t('compare.title')}>
      <IconButton icon="plus" label={t('compare.add')} onPress={startPicking} />
    </Header>
  );
  return (
    <Screen header={header}>
      <QueryView query={query}>
        {entries => <Comparison storedEntries={entries} onAdd={startPicking} />}
      </QueryView>
      {picker.isVisible && (
        <ActivityPickerSheet
          title={t('compare.add')}
          isEligible={({ id }) => !trayIds.includes(id)}
          onSelect={activityId => compareActivities([activityId])}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
