import { Metric } from '../../../components/Metric.jsx';
import { useValueFormat } from '../useValueFormat.js';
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
