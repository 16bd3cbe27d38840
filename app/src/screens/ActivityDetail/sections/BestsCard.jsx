import { useValueFormat } from '../../../components/activity/useValueFormat.js';
import { Metric } from '../../../components/content/Metric.jsx';
import { MetricGrid } from './MetricGrid.jsx';
import { TitledCard } from './TitledCard.jsx';

export function BestsCard({ activity: { sport, bests } }) {
  const { t, formatter } = useValueFormat(sport);
  if (bests.length === 0) return null;
  const formatBest = ({ kind, valueS, valueW }) =>
    kind === 'power'
      ? formatter.formatQuantityParts('power', valueW)
      : { value: formatter.formatDuration(valueS) };
  return (
    <TitledCard title={t('bests')}>
      <MetricGrid>
        {bests.map(best => (
          <Metric
            key={best.key}
            caption={t(`bestNames.${best.key}`, { context: sport })}
            {...formatBest(best)}
          />
        ))}
      </MetricGrid>
    </TitledCard>
  );
}
