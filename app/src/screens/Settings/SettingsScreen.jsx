import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Header } from '../../components/layout/Header.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { BackupSettingsRows } from '../Backup/SettingsRows.jsx';
import { ImportSettingsRow } from '../Import/ImportSettingsRow.jsx';
import { PastImportsRow } from '../PastImports/PastImportsScreen.jsx';
import { RecentlyDeletedRow } from '../RecentlyDeleted/RecentlyDeletedLinks.jsx';
import { RecordingOptionsRow, SensorsSettingsRow } from '../Record/SettingsRows.jsx';
import { RoutesRow } from '../Routes/RoutesRow.jsx';
import { StravaRow } from '../Segments/StravaSheet.jsx';
import { StreetMapsRow } from '../StreetMaps/StreetMapsRow.jsx';
import { SyncRow } from '../Sync/SyncRow.jsx';
import { WatchSettingsRow } from '../Watch/WatchRow.jsx';
import { WorkoutsSettingsRow } from '../Workouts/WorkoutsScreen.jsx';
import { PreferenceRows } from './PreferenceRows.jsx';
import { ProfileSection } from './ProfileSection.jsx';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen header={<Header title={t('tabs.Settings')} />} scrollViewProps={{ ref: scrollViewRef }}>
      <ProfileSection />
      <SectionLabel title={t('sections.preferences')} />
      <ListCard>
        <PreferenceRows />
        <RecordingOptionsRow />
        <WorkoutsSettingsRow />
        <RoutesRow />
        <StreetMapsRow />
      </ListCard>
      <SectionLabel title={t('sections.connections')} />
      <ListCard>
        <SensorsSettingsRow />
        <SyncRow />
        <WatchSettingsRow />
        <StravaRow />
      </ListCard>
      <SectionLabel title={t('sections.data')} />
      <ListCard>
        <ImportSettingsRow />
        <PastImportsRow />
        <RecentlyDeletedRow />
        <BackupSettingsRows />
      </ListCard>
      <ListCard>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          value={t('about.summary')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <Footnote isCentered icon="lock-outline" message={t('storageNote')} />
    </Screen>
  );
}
