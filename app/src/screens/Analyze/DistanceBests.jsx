import { BEST_DISTANCES_M } from '@lapwing/shared/constants/training.js';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';

function BestRow({ title, best: { key, sport, value: timeS, localDate, isNew }, onPress }) {
  const { t } = useTranslation('analysis');
  const { formatDate, formatDuration, formatQuantity } = useFormatter();
  const speedText = formatQuantity('speed', BEST_DISTANCES_M[key] / timeS, { sport });
  return (
    <ListRow
      title={title}
      caption={`${formatDate(localDate)} · ${speedText}`}
      trailing={
        <>
          {isNew && <Badge tone="accent" icon="trophy" label={t('bests.new')} />}
          <Text variant="subtitle" weight="extraBold" isTabular>
            {formatDuration(timeS)}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

export function DistanceBests({ bestsByKey, onOpen }) {
  const { t } = useTranslation('analysis');
  const sport = Object.values(bestsByKey)[0]?.sport;
  return (
    <ListCard>
      {Object.keys(BEST_DISTANCES_M).map(key => {
        const best = bestsByKey[key];
        const title = t(`detail:bestNames.${key}`, { context: sport });
        return best ? (
          <BestRow key={key} title={title} best={best} onPress={() => onOpen(best)} />
        ) : (
          <ListRow key={key} title={title} value={t('bests.none')} />
        );
      })}
    </ListCard>
  );
}
