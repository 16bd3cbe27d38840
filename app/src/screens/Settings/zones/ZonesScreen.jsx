import { getZoneSetName, isEmptyTimeline } from '@lapwing/shared/athlete/profileHistory.js';
import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SportChips } from '../../../components/activity/SportPicker.jsx';
import { Dot } from '../../../components/content/Dot.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useUndoableChange } from '../../../components/overlay/useUndoToast.js';
import { RecalculationProgress } from '../../../components/progress/JobProgress.jsx';
import { DefaultProfileNotice } from '../../../components/status/DefaultProfileNotice.jsx';
import { Notice } from '../../../components/status/Notice.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import {
  useGetProfileHistoryQuery,
  useListZoneSetsQuery,
} from '../../../data/settings/athleteApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { HistoryRow } from '../history/HistoryRow.jsx';
import { describeZoneSet } from './describeZoneSet.js';

function ResetRow({ sport, metric }) {
  const { t } = useTranslation('settings');
  const { applyChange } = useUndoableChange();
  return (
    <ListRow
      isDestructive
      title={t('zones.reset')}
      onPress={() => applyChange(t('zones.wasReset'), 'athlete.resetZoneSet', { sport, metric })}
    />
  );
}

function ZoneSetSection({ zoneSet }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { sport, metric, isCustom } = zoneSet;
  const { metricName, ranges } = describeZoneSet(zoneSet, useFormatter());
  const title = t(`zones.metrics.${metricName}.title`);
  const name = getZoneSetName(zoneSet);
  const timeline = useGetProfileHistoryQuery().data?.[name];
  const historyRow = timeline && !isEmptyTimeline(timeline) && <HistoryRow name={name} />;
  return (
    <>
      <SectionLabel
        title={title}
        caption={ranges && t(isCustom ? 'zones.custom' : 'zones.fromProfile')}
        actionLabel={t('actions.edit')}
        actionAccessibilityLabel={t('zones.edit', { title })}
        onActionPress={() => navigation.navigate('ZoneEditor', { sport, metric })}
      />
      {ranges ? (
        <ListCard role="group" aria-label={title}>
          {ranges.map((range, index) => (
            <ListRow
              key={index}
              accessible
              leading={<Dot color={colors.zones[index]} size={12} />}
              title={t('zones.name', { number: index + 1, name: t(`zoneNames.${index}`) })}
              value={t(range.to ? 'zones.range' : `zones.metrics.${metricName}.openRange`, range)}
            />
          ))}
          {historyRow}
          {isCustom && <ResetRow sport={sport} metric={metric} />}
        </ListCard>
      ) : (
        <>
          <Notice tone="neutral" message={t(`zones.metrics.${metricName}.empty`)} />
          {historyRow && <ListCard>{historyRow}</ListCard>}
        </>
      )}
    </>
  );
}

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
