import { isEmptyTimeline } from '@lapwing/shared/athlete/profileHistory.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { NavigationBar } from '../../../components/layout/NavigationBar.jsx';
import { Screen } from '../../../components/layout/Screen.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { RecalculationProgress } from '../../../components/progress/JobProgress.jsx';
import { QueryView } from '../../../components/status/QueryView.jsx';
import { useGetProfileHistoryQuery } from '../../../data/settings/athleteApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { formatEntryPeriod, formatEntryValue, formatTimelineTitle } from './describeTimeline.js';

function TimelineSection({ name, timeline }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const title = formatTimelineTitle(name, formatter);
  return (
    <>
      <SectionLabel
        title={title}
        actionLabel={t('history.addEarlier')}
        actionAccessibilityLabel={t('history.addEarlierTo', { title })}
        onActionPress={() => navigation.navigate('ProfileEntry', { name })}
      />
      <ListCard role="group" aria-label={title}>
        {[...timeline].reverse().map(entry => (
          <ListRow
            key={entry.startDate ?? 'first'}
            title={formatEntryValue(name, entry.value, formatter)}
            caption={formatEntryPeriod(timeline, entry.startDate, formatter)}
            onPress={() => navigation.navigate('ProfileEntry', { name, entry })}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Every dated value and custom zone set, newest first. `params.name` selects one of them. */
export function ProfileHistoryScreen({ route }) {
  const { t } = useTranslation('settings');
  const selectedName = route.params?.name;
  const isListed = ([name, timeline]) =>
    selectedName ? name === selectedName : !isEmptyTimeline(timeline);
  return (
    <Screen header={<NavigationBar title={t('history.title')} />}>
      <Text color="textSecondary">{t('history.introduction')}</Text>
      <RecalculationProgress />
      <QueryView query={useGetProfileHistoryQuery()}>
        {history =>
          Object.entries(history)
            .filter(isListed)
            .map(([name, timeline]) => (
              <TimelineSection key={name} name={name} timeline={timeline} />
            ))
        }
      </QueryView>
    </Screen>
  );
}
