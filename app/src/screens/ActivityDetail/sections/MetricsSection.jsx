import { describeValue, listMetricFields } from '../../../components/activity/activityValues.js';
import { useValueFormat } from '../../../components/activity/useValueFormat.js';
import { Card } from '../../../components/content/Card.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { Metric } from '../../../components/content/Metric.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { AllDataList } from './AllDataList.jsx';
import { MetricGrid } from './MetricGrid.jsx';

export function MetricsSection({ activity, hasMetrics }) {
  const { colors } = useTheme();
  const format = useValueFormat(activity.sport);
  const { t } = format;
  const allDataSheet = useOverlay();
  const metrics = listMetricFields(activity).map(field =>
    describeValue(field, activity[field], format),
  );
  return (
    <>
      {hasMetrics && metrics.length > 0 ? (
        <>
          <SectionLabel
            title={t('metrics')}
            actionLabel={t('allData.title')}
            onActionPress={allDataSheet.open}
          />
          <Card>
            <MetricGrid>
              {metrics.map(({ field, label, value, unit, colorName }) => (
                <Metric
                  key={field}
                  caption={label}
                  value={value}
                  unit={unit}
                  dotColor={colors.metrics[colorName] ?? colors.accentText}
                />
              ))}
            </MetricGrid>
          </Card>
        </>
      ) : (
        <ListCard>
          <ListRow icon="table" title={t('allData.title')} onPress={allDataSheet.open} />
        </ListCard>
      )}
      <BottomSheet
        isVisible={allDataSheet.isVisible}
        title={t('allData.title')}
        onClose={allDataSheet.close}
      >
        <AllDataList activity={activity} />
      </BottomSheet>
    </>
  );
}
