import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { useTranslation } from 'react-i18next';
import { SportChips } from '../../../components/activity/SportChips.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { RecalculationProgress } from '../../../components/progress/RecalculationProgress.jsx';
import { DefaultProfileNotice } from '../../../components/status/DefaultProfileNotice.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useListZoneSetsQuery } from '../../../data/settings/athleteApi.js';
import { ZoneSetSection } from './ZoneSetSection.jsx';

export function ZonesScreen({ route, navigation }) {
  const { t } = useTranslation('settings');
  const zoneSetsQuery = useListZoneSetsQuery();
  const sport = route.params?.sport ?? SPORTS[0];
  return (
    <Screen header={<NavigationBar title={t('zones.title')} />}>
      <SportChips sport={sport} onChange={value => navigation.setParams({ sport: value })} />
      <DefaultProfileNotice />
      <RecalculationProgress />
      <QueryView query={zoneSetsQuery}>
        {zoneSets =>
          zoneSets
            .filter(zoneSet => zoneSet.sport === sport)
            .map(zoneSet => <ZoneSetSection key={zoneSet.metric} zoneSet={zoneSet} />)
        }
      </QueryView>
    </Screen>
  );
}
