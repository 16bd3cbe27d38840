import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useGetRecorderStateQuery, useIsRestoring } from '../../data/record/recordApi.js';
import { LiveView } from './live/LiveView.jsx';
import { RecoveryView } from './live/RecoveryView.jsx';
import { ReadyView } from './ready/ReadyView.jsx';

export function RecordScreen() {
  const { t } = useTranslation('record');
  const query = useGetRecorderStateQuery();
  const isRestoring = useIsRestoring();
  const state = query.data;
  if (!state) {
    return (
      <Screen header={<Header title={t('tabs.Record')} />}>
        {isRestoring && <Notice message={t('recovery.restoring')} />}
        <QueryView query={query} />
      </Screen>
    );
  }
  if (!state.recording) return <ReadyView {...state} />;
  const RecordingView = state.recording.status === 'interrupted' ? RecoveryView : LiveView;
  return <RecordingView key={`${state.recording.id} ${state.recording.legStartS}`} {...state} />;
}
