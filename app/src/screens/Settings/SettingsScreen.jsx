import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { LinkRow } from '../../components/content/LinkRow.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useServices } from '../../data/dependencies.js';
import { useListStreetMapsQuery } from '../../data/detail/detailApi.js';
import { useListRoutesQuery } from '../../data/routes/routesApi.js';
import { useDeletedCount } from '../../data/sources/sourcesApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { BackupSettingsRows } from '../Backup/SettingsRows.jsx';
import { StravaRow } from '../Segments/StravaSheet.jsx';
import { SyncRow } from '../Sync/SyncRow.jsx';
import { WatchSettingsRow } from '../Watch/WatchRow.jsx';
import { PreferenceRows } from './PreferenceRows.jsx';
import { ProfileSection } from './ProfileSection.jsx';

function MapRows() {
  const { t } = useTranslation();
  const { data: routes } = useListRoutesQuery();
  const { data: streetMaps } = useListStreetMapsQuery();
  return (
    <>
      <LinkRow
        icon="map-marker-path"
        title={t('routes:title')}
        value={routes && t('routes:count', { count: routes.length })}
        routeName="Routes"
      />
      <LinkRow
        icon="map-outline"
        title={t('detail:streetMaps.title')}
        value={streetMaps && t('detail:streetMaps.count', { count: streetMaps.length })}
        routeName="StreetMaps"
      />
    </>
  );
}

function RecentlyDeletedRow() {
  const { t } = useTranslation('sources');
  const { formatNumber } = useFormatter();
  const count = useDeletedCount();
  return (
    <LinkRow
      icon="delete-clock-outline"
      title={t('deleted.title')}
      value={count > 0 ? formatNumber(count) : undefined}
      routeName="RecentlyDeleted"
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const canRecord = Boolean(useServices().recorder);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen header={<Header title={t('tabs.Settings')} />} scrollViewProps={{ ref: scrollViewRef }}>
      <ProfileSection />
      <SectionLabel title={t('sections.preferences')} />
      <ListCard>
        <PreferenceRows />
        {canRecord && (
          <LinkRow
            icon="tune-variant"
            title={t('record:options.title')}
            routeName="RecordingOptions"
          />
        )}
        <LinkRow icon="timer-outline" title={t('workouts:title')} routeName="Workouts" />
        <MapRows />
      </ListCard>
      <SectionLabel title={t('sections.connections')} />
      <ListCard>
        {canRecord && <LinkRow icon="bluetooth" title={t('sensors:title')} routeName="Sensors" />}
        <SyncRow />
        <WatchSettingsRow />
        <StravaRow />
      </ListCard>
      <SectionLabel title={t('sections.data')} />
      <ListCard>
        <LinkRow icon="file-import-outline" title={t('import:settingsRow')} routeName="Import" />
        <LinkRow icon="history" title={t('sources:imports.title')} routeName="PastImports" />
        <RecentlyDeletedRow />
        <BackupSettingsRows />
      </ListCard>
      <ListCard>
        <LinkRow
          icon="information-outline"
          title={t('about.title')}
          value={t('about.summary')}
          routeName="About"
        />
      </ListCard>
      <Footnote isCentered icon="lock-outline" message={t('storageNote')} />
    </Screen>
  );
}
