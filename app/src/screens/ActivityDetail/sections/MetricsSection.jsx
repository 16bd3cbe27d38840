import { Card } from '../../../components/Card.jsx';
import { ListCard, ListRow } from '../../../components/ListRow.jsx';
import { Metric } from '../../../components/Metric.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { SectionLabel } from '../../../components/SectionLabel.jsx';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { describeValue, listMetricFields } from '../activityValues.js';
import { useValueFormat } from '../useValueFormat.js';
import { AllDataSheet } from './AllDataSheet.jsx';
import { MetricGrid } from './MetricGrid.jsx';

export function MetricsSection({ activity }) {
  const { colors } = useTheme();
  const format = useValueFormat(activity.sport);
  const { t } = format;
  const allDataSheet = useOverlay();
  const metrics = listMetricFields(activity).map(field =>
    describeValue(field, activity[field], format),
  );
  return (
    <>
      {metrics.length > 0 ? (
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
      {allDataSheet.isVisible && <AllDataSheet activity={activity} onClose={allDataSheet.close} />}
    </>
  );
}
