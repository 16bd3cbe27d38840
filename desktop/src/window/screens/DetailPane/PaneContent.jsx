import {
  describeValue,
  listMetricFields,
} from '@lapwing/app/src/components/activity/activityValues.js';
import { Metric, MetricRow } from '@lapwing/app/src/components/content/Metric.jsx';
import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { IconButton } from '@lapwing/app/src/components/controls/IconButton.jsx';
import { BackButton } from '@lapwing/app/src/components/layout/BackButton.jsx';
import {
  SummaryCard,
  SummaryHeading,
  SummaryTotals,
} from '@lapwing/app/src/screens/ActivityDetail/SummaryCard.jsx';
import { ActivityChart } from '@lapwing/app/src/screens/ActivityDetail/track/ActivityChart.jsx';
import { useTrack } from '@lapwing/app/src/screens/ActivityDetail/track/trackModel.js';
import { MultisportCard } from '@lapwing/app/src/screens/Multisport/MultisportCard.jsx';
import { SameRouteCard } from '@lapwing/app/src/screens/SameRoute/SameRouteCard.jsx';
import { spacing } from '@lapwing/app/src/theme/tokens.js';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PaneTabs } from './PaneTabs.jsx';

const MIN_MAP_HEIGHT = 210;
const MAP_HEIGHT_FRACTION = 0.26;
// Six metrics share one line, so a unit that the caption implies is left out.
const FIELDS_WITH_UNIT = ['ascentM', 'avgPowerW'];

function Summary({ activity, actions, onClose }) {
  const height = Math.max(MIN_MAP_HEIGHT, useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  return (
    <SummaryCard
      backButton={<BackButton isClose onPress={onClose} />}
      mapProps={{ height, isInteractive: true }}
    >
      <View style={styles.summary}>
        <SummaryHeading activity={activity}>
          <View style={styles.actions}>
            <Button {...actions.compare} icon={undefined} isCompact />
            <IconButton {...actions.edit} variant="tonal" />
            <IconButton {...actions.delete} variant="tonal" />
          </View>
        </SummaryHeading>
        <SummaryTotals activity={activity} />
      </View>
    </SummaryCard>
  );
}

/** The further totals, on one line. */
export function CompactMetrics({ activity, style }) {
  const { format } = useTrack();
  return (
    <MetricRow style={style}>
      {listMetricFields(activity).map(field => {
        const { value, unit } = describeValue(field, activity[field], format);
        const caption = format.t(`desktop:pane.metrics.${field}`);
        return (
          <Metric
            key={field}
            caption={caption}
            value={value}
            unit={FIELDS_WITH_UNIT.includes(field) && unit}
            variant="subtitle"
          />
        );
      })}
    </MetricRow>
  );
}

/** The map, totals and chart together, with the other sections in tabs below them. */
export function PaneContent({ activity, actions, onClose, tabName, onTabChange }) {
  const { hasMap, metrics } = useTrack();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Summary activity={activity} actions={actions} onClose={onClose} />
      <CompactMetrics activity={activity} style={styles.metrics} />
      {metrics.length > 0 && <ActivityChart style={styles.chart} />}
      <PaneTabs activity={activity} actions={actions} value={tabName} onChange={onTabChange} />
      <View style={styles.links}>
        <MultisportCard activity={activity} />
        {hasMap && <SameRouteCard activityId={activity.id} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', gap: 2 },
  metrics: { paddingHorizontal: spacing.xxs, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  links: { gap: spacing.md, marginTop: spacing.md },
  chart: { marginBottom: spacing.xxs },
});
