import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listRowMetrics } from '../../components/activity/describeRow.js';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Text } from '../../components/content/Text.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useGetActivityQuery } from '../../data/detail/detailApi.js';
import { useGetSourcesQuery } from '../../data/sources/sourcesApi.js';
import { joinValueAndUnit } from '../../i18n/numberFormat.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { spacing } from '../../theme/tokens.js';
import { ChoicesSection } from './ChoicesSection.jsx';
import { RepairsSection } from './RepairsSection.jsx';
import { SourcesSection } from './SourcesSection.jsx';

function ActivityHeading({ activity }) {
  const formatter = useFormatter();
  const totals = listRowMetrics(formatter, { ...activity, avgHr: null }).map(joinValueAndUnit);
  return (
    <View>
      <Text role="heading" aria-level={2} variant="title">
        {activity.title}
      </Text>
      <View style={styles.caption}>
        <SportIcon sport={activity.sport} subSport={activity.subSport} size={16} />
        <Text variant="small" color="textSecondary" style={styles.captionText}>
          {[formatter.formatDate(activity.localDate), ...totals].join(' · ')}
        </Text>
      </View>
    </View>
  );
}

export function SourcesScreen({ route }) {
  const { t } = useTranslation('sources');
  const activityQuery = useGetActivityQuery(route.params.activityId);
  const sourcesQuery = useGetSourcesQuery(route.params.activityId);
  return (
    <Screen header={<NavigationBar title={t('title')} />}>
      <QueryView query={activityQuery}>
        {activity => (
          <QueryView query={sourcesQuery}>
            {({ sources, choices, repairs }) => (
              <>
                <ActivityHeading activity={activity} />
                <SourcesSection activity={activity} sources={sources} choices={choices} />
                {sources.length > 1 && choices.length > 0 && (
                  <ChoicesSection activity={activity} sources={sources} choices={choices} />
                )}
                {repairs.length > 0 && <RepairsSection activity={activity} repairs={repairs} />}
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flexShrink: 1 },
});
