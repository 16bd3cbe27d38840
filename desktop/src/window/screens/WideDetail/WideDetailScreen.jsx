import { RaceBadge } from '@lapwing/app/src/components/activity/RaceBadge.jsx';
import { Card } from '@lapwing/app/src/components/content/Card.jsx';
import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { IconButton } from '@lapwing/app/src/components/controls/IconButton.jsx';
import { BackButton } from '@lapwing/app/src/components/layout/BackButton.jsx';
import { Screen } from '@lapwing/app/src/components/layout/Screen.jsx';
import { useOverlay } from '@lapwing/app/src/components/overlay/useOverlay.js';
import { useGetListPageQuery } from '@lapwing/app/src/data/list/listApi.js';
import { useListView } from '@lapwing/app/src/data/list/listView.js';
import { ActivityLoader } from '@lapwing/app/src/screens/ActivityDetail/ActivityLoader.jsx';
import { DetailContent } from '@lapwing/app/src/screens/ActivityDetail/DetailContent.jsx';
import {
  FurtherSections,
  LapSections,
  OverviewSections,
} from '@lapwing/app/src/screens/ActivityDetail/sectionGroups.jsx';
import {
  ActivityOrigin,
  SummaryTotals,
} from '@lapwing/app/src/screens/ActivityDetail/SummaryCard.jsx';
import { FullScreenMap } from '@lapwing/app/src/screens/ActivityDetail/track/FullScreenMap.jsx';
import { SummaryMap } from '@lapwing/app/src/screens/ActivityDetail/track/SummaryMap.jsx';
import { useTrack } from '@lapwing/app/src/screens/ActivityDetail/track/trackModel.js';
import { DarkThemeProvider } from '@lapwing/app/src/theme/ThemeProvider.jsx';
import { spacing } from '@lapwing/app/src/theme/tokens.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../useWindowLayout.js';
import { CompactMetrics } from '../DetailPane/PaneContent.jsx';
import { StackedChartCard } from './StackedChartCard.jsx';

const MIN_TWO_COLUMN_WIDTH = 800;
const SIDE_COLUMN_WIDTH = 350;

/** Opens the activity before or after `row`, in the table's order. */
function AdjacentButton({ row, isBackward = false }) {
  const { t } = useTranslation('desktop');
  const navigation = useNavigation();
  const { filter, sort } = useListView();
  const { currentData } = useGetListPageQuery({ filter, sort, cursor: row, isBackward, limit: 1 });
  const adjacentRow = currentData?.rows[0];
  return (
    <IconButton
      isRepeatable
      icon={isBackward ? 'chevron-up' : 'chevron-down'}
      label={isBackward ? t('pane.previous') : t('pane.next')}
      isDisabled={!adjacentRow}
      onPress={() => navigation.setParams({ activityId: adjacentRow.id, row: adjacentRow })}
    />
  );
}

function WideHeader({ activity, actions: { compare, ...otherActions }, row, onClose }) {
  return (
    <View style={styles.header}>
      <BackButton onPress={onClose} />
      <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
        {activity.title}
      </Text>
      <RaceBadge race={activity.race} />
      <View style={styles.origin}>
        <ActivityOrigin activity={activity} />
      </View>
      {row?.id === activity.id && (
        <View style={styles.buttons}>
          <AdjacentButton isBackward row={row} />
          <AdjacentButton row={row} />
        </View>
      )}
      <View style={styles.buttons}>
        {Object.values(otherActions).map(action => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
      <Button {...compare} isCompact />
    </View>
  );
}

function MapCard() {
  const fullScreenMap = useOverlay();
  return (
    <Card style={styles.map}>
      <SummaryMap isInteractive height="100%" onExpand={fullScreenMap.open} />
      {fullScreenMap.isVisible && <FullScreenMap onClose={fullScreenMap.close} />}
    </Card>
  );
}

function WideContent({ row, ...contentProps }) {
  const { activity } = contentProps;
  const { hasMap, metrics } = useTrack();
  const isWide = useWindowLayout().mainWidth >= MIN_TWO_COLUMN_WIDTH;
  if (!isWide || (!hasMap && metrics.length === 0)) return <DetailContent {...contentProps} />;
  return (
    <>
      <WideHeader {...contentProps} row={row} />
      <View style={styles.columns}>
        <ScrollView style={styles.mainColumn} contentContainerStyle={styles.column}>
          {hasMap && <MapCard />}
          {metrics.length > 0 && <StackedChartCard />}
        </ScrollView>
        <ScrollView tabIndex={0} style={styles.sideColumn} contentContainerStyle={styles.column}>
          <DarkThemeProvider>
            <Card>
              <SummaryTotals activity={activity} />
              <CompactMetrics activity={activity} />
            </Card>
          </DarkThemeProvider>
          <LapSections hasBars activity={activity} />
          <OverviewSections activity={activity} hasMetrics={false} />
          <FurtherSections activity={activity} />
        </ScrollView>
      </View>
    </>
  );
}

/** An activity at the window's full width. With the param `row` from the table, it leads to the next. */
export function WideDetailScreen({ navigation, route: { params } }) {
  return (
    <Screen isScrollable={false} contentStyle={styles.screen}>
      <ActivityLoader activityId={params.activityId} onClose={() => navigation.goBack()}>
        {contentProps => <WideContent {...contentProps} row={params.row} />}
      </ActivityLoader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { maxWidth: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flexShrink: 1 },
  origin: { flex: 1, minWidth: 250, marginLeft: spacing.sm },
  buttons: { flexDirection: 'row', gap: 2 },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  mainColumn: { flexBasis: 0 },
  sideColumn: { flexGrow: 0, flexBasis: SIDE_COLUMN_WIDTH },
  column: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  map: { flex: 4, minHeight: 220, padding: 0, overflow: 'hidden' },
});
