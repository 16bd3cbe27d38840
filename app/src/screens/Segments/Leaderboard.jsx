import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { EffortTime } from './EffortTime.jsx';
import { useIsScanning } from './useIsScanning.js';

export function Leaderboard({ segment, onShowMore }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  const { formatDate, formatNumber, formatQuantity } = useFormatter();
  const { efforts, effortCount, bestElapsedS, lengthM, sport } = segment;
  const isScanning = useIsScanning();
  if (efforts.length === 0)
    return (
      <Footnote
        message={t(isScanning ? 'detail.searching' : 'detail.noEfforts', {
          sport: t(`sports.${sport}`),
        })}
      />
    );
  // An effort can start or end a little inside the segment. Any extra length is GPS scatter.
  const formatSpeed = ({ distanceM, elapsedS }) =>
    formatQuantity('speed', Math.min(distanceM ?? lengthM, lengthM) / elapsedS, { sport });
  return (
    <>
      <ListCard>
        {efforts.map(effort => (
          <ListRow
            key={`${effort.activityId} ${effort.startS}`}
            testID="effort-row"
            leading={
              <Text
                weight="extraBold"
                color={effort.rank === 1 ? 'accentText' : 'textSecondary'}
                align="center"
                isTabular
                style={styles.rank}
              >
                {formatNumber(effort.rank)}
              </Text>
            }
            title={effort.title}
            caption={`${formatDate(effort.localDate)} · ${formatSpeed(effort)}`}
            trailing={<EffortTime effort={effort} bestElapsedS={bestElapsedS} />}
            onPress={() => navigation.navigate('ActivityDetail', { activityId: effort.activityId })}
          />
        ))}
      </ListCard>
      {efforts.length < effortCount && (
        <TextButton label={t('detail.showMore')} onPress={onShowMore} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 20 } });
