import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import {
  useConnectHealthMutation,
  useGetHealthStatusQuery,
  useListWatchWorkoutsQuery,
} from '../../data/watch/healthApi.js';
import { AccessNotices } from './AccessNotices.jsx';
import { ImportControls } from './ImportControls.jsx';
import { RecentWorkouts } from './RecentWorkouts.jsx';
import { getBlockingError, getWatchState, isStoreMissing } from './watchState.js';
import { WatchStatusCard } from './WatchStatusCard.jsx';

function WatchGuide({ storeName, store }) {
  const { t } = useTranslation('watch');
  const { navigate } = useNavigation();
  const steps = [
    { title: t('guide.share.title', { store }), caption: t(`guide.share.${storeName}`) },
    { title: t('guide.record.title'), caption: t('guide.record.caption') },
    { title: t('guide.sync.title'), caption: t('guide.sync.caption') },
  ];
  return (
    <>
      <SectionLabel title={t('guide.title')} />
      <ListCard>
        {steps.map((step, index) => (
          <ListRow key={step.title} leading={<Badge tone="accent" label={index + 1} />} {...step} />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="file-import-outline"
          title={t('guide.noRoute.title')}
          caption={t('guide.noRoute.caption')}
          onPress={() => navigate('Import')}
        />
      </ListCard>
    </>
  );
}

function WatchContent({ status, store, connectError }) {
  const { t } = useTranslation('watch');
  const workoutsQuery = useListWatchWorkoutsQuery();
  const { storeName, access, isConnected } = status;
  const error = getBlockingError(status, connectError);
  return (
    <>
      <WatchStatusCard state={getWatchState(status, workoutsQuery.data)} store={store} />
      <AccessNotices access={access} error={error} />
      {isConnected && <ImportControls status={status} />}
      {isConnected && (
        <RecentWorkouts query={workoutsQuery} storeName={storeName} isBlocked={Boolean(error)} />
      )}
      <WatchGuide storeName={storeName} store={store} />
      <Footnote icon="lock-outline" message={t('privacy', { store })} />
    </>
  );
}

export function WatchScreen({ navigation }) {
  const { t } = useTranslation('watch');
  const statusQuery = useGetHealthStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  const [connectHealth, connectState] = useConnectHealthMutation();
  const { data: status } = statusQuery;
  const store = status && t(`stores.${status.storeName}`);

  const mainButton = status?.isConnected ? (
    <Button
      variant="tonal"
      icon="calendar-range"
      label={t('rangeImport.open')}
      onPress={() => navigation.navigate('HealthImport')}
    />
  ) : (
    <Button
      icon="heart-pulse"
      label={t('connect', { store })}
      isLoading={connectState.isLoading}
      onPress={() => connectHealth()}
    />
  );

  return (
    <Screen
      header={<NavigationBar title={t('title')} />}
      footer={status && !isStoreMissing(status) && mainButton}
    >
      <QueryView query={statusQuery}>
        {() => <WatchContent status={status} store={store} connectError={connectState.error} />}
      </QueryView>
    </Screen>
  );
}
