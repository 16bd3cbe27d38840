import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import {
  useGetHealthImportResultQuery,
  useUndoHealthImportMutation,
} from '../../data/watch/healthApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { ImportResult } from '../Import/ImportResult.jsx';
import { EmptyStoreNotice } from '../Watch/AccessNotices.jsx';

function WorkoutResults({ title, result, store, onClose }) {
  const { t } = useTranslation('watch');
  const { formatDate } = useFormatter();
  const [undoImport, undoState] = useUndoHealthImportMutation();
  const fileResult = useMemo(() => {
    const getName = ({ sport, startMs }) =>
      t('rangeImport.workoutName', {
        sport: t(`sports.${sport}`),
        date: formatDate(startMs, { style: 'dateTime' }),
      });
    const files = result.workouts.map(workout => ({ ...workout, name: getName(workout) }));
    return { ...result, files, undoId: result.importedCount > 0 };
  }, [result, t, formatDate]);

  async function handleUndo() {
    const undoResult = await undoImport().unwrap();
    onClose();
    return undoResult;
  }

  return (
    <ImportResult
      title={title}
      result={fileResult}
      countText={t('rangeImport.workoutCount', { count: result.workouts.length })}
      undoMessage={t('rangeImport.undoMessage', { store })}
      isUndoing={undoState.isLoading}
      onUndo={handleUndo}
    />
  );
}

export function HealthImportResult({ title, storeName, onClose }) {
  const { t } = useTranslation('watch');
  const query = useGetHealthImportResultQuery();
  const store = t(`stores.${storeName}`);
  if (query.data?.workouts.length > 0 || query.data?.isCancelled) {
    return <WorkoutResults title={title} result={query.data} store={store} onClose={onClose} />;
  }
  return (
    <Screen header={<NavigationBar isModal title={title} />}>
      <QueryView query={query}>
        {result => (
          <EmptyState
            icon="magnify"
            title={t('rangeImport.empty.title')}
            message={t('rangeImport.empty.message', { store })}
          >
            <EmptyStoreNotice storeName={storeName} />
            <Button variant="tonal" label={t('rangeImport.empty.action')} onPress={onClose} />
            {result?.sampleCount > 0 && (
              <Footnote
                isCentered
                message={t('import:result.sampleCount', { count: result.sampleCount })}
              />
            )}
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
