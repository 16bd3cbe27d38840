import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip.jsx';
import { DefaultProfileNotice } from '../../../components/DefaultProfileNotice.jsx';
import { NavigationBar } from '../../../components/NavigationBar.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { RecalculationProgress } from '../../../components/RecalculationProgress.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useSportOptions } from '../../../components/SportIcon.jsx';
import { useListZoneSetsQuery } from '../../../data/settings/athleteApi.js';
import { ZoneSetSection } from './ZoneSetSection.jsx';

export function ZonesScreen({ route, navigation }) {
  const { t } = useTranslation('settings');
  const sportOptions = useSportOptions();
  const zoneSetsQuery = useListZoneSetsQuery();
  const sport = route.params?.sport ?? sportOptions[0].value;
  return (
    <Screen header={<NavigationBar title={t('zones.title')} />}>
      <ChipRow>
        {sportOptions.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            role="radio"
            isSelected={value === sport}
            onPress={() => navigation.setParams({ sport: value })}
          />
        ))}
      </ChipRow>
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
