import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RouteThumbnail } from '../../components/activity/RouteThumbnail.jsx';
import { Badge } from '../../components/content/Badge.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { useCountText } from '../../i18n/useCountText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useIsScanning } from './useIsScanning.js';

export function SegmentCard({ segment }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const getCountText = useCountText('segments');
  const { formatDuration, formatQuantity } = useFormatter();
  const { id: segmentId, name, sport, lengthM, effortCount, bestElapsedS, routeOutline } = segment;
  const isScanning = useIsScanning();
  const captionParts = [
    t(`sports.${sport}`),
    formatQuantity('distance', lengthM, { sport }),
    isScanning && effortCount === 0
      ? t('list.searching')
      : getCountText('effortCount', effortCount),
  ];
  return (
    <ListCard>
      <ListRow
        leading={<RouteThumbnail outline={routeOutline} sport={sport} size={48} />}
        title={name}
        caption={captionParts.join(' · ')}
        trailing={
          effortCount > 0 && (
            <Badge tone="accent" icon="trophy" label={formatDuration(bestElapsedS)} />
          )
        }
        hasChevron={false}
        onPress={() => navigation.navigate('SegmentDetail', { segmentId })}
      />
    </ListCard>
  );
}
