import { listIds } from '@lapwing/shared/collections.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteActivities } from '../../components/activity/useDeleteActivities.js';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useGetMultisportQuery } from '../../data/list/listApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { ExportSelectionSheet } from '../Activities/selection/ExportSelectionSheet.jsx';
import { SummaryActions } from '../ActivityDetail/SummaryCard.jsx';
import { useCompareActivities } from '../Compare/useCompareActivities.js';
import { EventSummary } from './EventSummary.jsx';
import { LegList } from './LegList.jsx';

/** The legs of the triathlon or brick with `params.multisportKey`. Its actions apply to every leg. */
export function MultisportScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('views');
  const { formatDuration } = useFormatter();
  const compareActivities = useCompareActivities();
  const deleteActivities = useDeleteActivities();
  const exportSheet = useOverlay();
  const query = useGetMultisportQuery(params.multisportKey);
  const activityIds = listIds(query.data?.legs ?? []);
  const actions = {
    compare: {
      icon: 'compare-horizontal',
      label: t('analysis:compare.title'),
      onPress: () => compareActivities(activityIds),
    },
    edit: {
      icon: 'pencil-outline',
      label: t('multisport.edit'),
      onPress: () => navigation.navigate('MultisportEdit', params),
    },
    export: { icon: 'export-variant', label: t('multisport.export'), onPress: exportSheet.open },
    delete: {
      icon: 'trash-can-outline',
      label: t('multisport.delete'),
      async onPress() {
        if (await deleteActivities(activityIds)) navigation.popToTop();
      },
    },
  };
  const empty = (
    <EmptyState
      icon="link-variant"
      title={t('multisport.missingTitle')}
      message={t('multisport.missingMessage')}
    />
  );
  return (
    <Screen
      hasGradient={false}
      header={(query.isError || !query.data) && <NavigationBar />}
      contentStyle={styles.content}
    >
      <QueryView query={query} empty={empty}>
        {event => (
          <>
            <EventSummary event={event}>
              <SummaryActions actions={actions} />
            </EventSummary>
            <SectionLabel
              title={t('multisport.legs')}
              caption={t('multisport.inTransitions', {
                time: formatDuration(event.transitionTimeS),
              })}
            />
            <LegList
              legs={event.legs}
              onOpen={activityId => navigation.push('ActivityDetail', { activityId })}
            />
          </>
        )}
      </QueryView>
      <ExportSelectionSheet
        isVisible={exportSheet.isVisible}
        activityIds={activityIds}
        onClose={exportSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
