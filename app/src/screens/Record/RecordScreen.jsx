import { useTranslation } from 'react-i18next';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useGetRecorderStateQuery } from '../../data/record/recordApi.js';
import { LiveView } from './live/LiveView.jsx';
import { RecoveryView } from './live/RecoveryView.jsx';
import { ReadyView } from './ready/ReadyView.jsx';

export function RecordScreen() {
  const { t } = useTranslation();
  const query = useGetRecorderStateQuery();
  const state = query.data;
  if (!state) {
    return (
      <Screen header={<Header title={t('tabs.Record')} />}>
        <QueryView query={query} />
      </Screen>
    );
  }
  if (!state.recording) return <ReadyView {...state} />;
  const RecordingView = state.recording.status === 'interrupted' ? RecoveryView : LiveView;
  return <RecordingView key={state.recording.id} {...state} />;
}
