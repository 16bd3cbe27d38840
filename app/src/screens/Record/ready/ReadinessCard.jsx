import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { useDistanceSensor, useGetSensorStatusQuery } from '../../../data/record/recordApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { useRouteTrack } from '../../Routes/useRouteTrack.js';
import { WatchRow } from '../../Watch/WatchRow.jsx';
import { SensorIcon } from '../sensors/SensorRow.jsx';

const COLORS_BY_QUALITY = { strong: 'successText', fair: 'warningText', weak: 'dangerText' };

function GpsRow({ gps: { access, quality, accuracyM }, onAccessPress, style }) {
  const { t } = useTranslation('record');
  const { formatQuantity } = useFormatter();
  const isOff = quality === 'off';
  const accuracyText = accuracyM ? ` · ${formatQuantity('elevation', accuracyM)}` : '';
  const signalCaption = (
    <>
      <Text variant="caption" weight="bold" color={COLORS_BY_QUALITY[quality] ?? 'textSecondary'}>
        {t(`gps.quality.${quality}`)}
      </Text>
      {accuracyText}
    </>
  );
  return (
    <ListRow
      leading={
        <IconTile
          icon={isOff ? 'crosshairs-off' : 'crosshairs-gps'}
          color={isOff ? 'dangerText' : 'accentText'}
        />
      }
      title={t('gps.title')}
      caption={isOff ? t(`location.${access}.caption`) : signalCaption}
      onPress={isOff ? onAccessPress : undefined}
      style={style}
    />
  );
}

function IndoorRow({ sport }) {
  const { t } = useTranslation('sensors');
  const sensor = useDistanceSensor(sport);
  const texts = sensor
    ? t('indoorDistance', { name: sensor.name ?? t('unnamed'), returnObjects: true })
    : { title: t('record:timeOnly'), caption: t('record:indoorNote') };
  return <ListRow leading={<IconTile icon="timer-outline" />} {...texts} />;
}

function useSensorSummary({ hr, powerW }) {
  const { t } = useTranslation('sensors');
  const { formatQuantity } = useFormatter();
  const { pairedSensors = [], access } = useGetSensorStatusQuery().data ?? {};
  if (pairedSensors.length === 0) return t('summary.none');
  if (access && access !== 'granted') return t(`${access}.title`);
  const total = pairedSensors.length;
  const count = pairedSensors.filter(({ isConnected }) => isConnected).length;
  const texts = compact([
    hr && formatQuantity('heartRate', hr),
    powerW && formatQuantity('power', powerW),
  ]);
  if (count < total || texts.length === 0) texts.push(t('summary.connected', { count, total }));
  return texts.join(' · ');
}

function SensorsRow({ sensorValues, style }) {
  const { t } = useTranslation('sensors');
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<SensorIcon />}
      title={t('title')}
      caption={useSensorSummary(sensorValues)}
      onPress={() => navigation.navigate('Sensors')}
      style={style}
    />
  );
}

/** What will measure the activity: the position with its GPS quality, sensors and the watch. */
export function ReadinessCard({ sport, isIndoor, gps, sensorValues, geometry, onAccessPress }) {
  const { t } = useTranslation('record');
  const track = useRouteTrack(geometry);
  const styles = useStyles();
  const hasMap = !isIndoor && gps.quality !== 'off';
  const isSideBySide = !useIsNarrow() && hasMap;
  const cellStyle = isSideBySide && styles.cell;
  return (
    <Card style={[styles.card, hasMap && styles.growing]}>
      {hasMap && (
        <TrackMap
          label={t('ready.map')}
          track={track}
          route={geometry}
          position={gps.position}
          isFollowing={!track}
          style={styles.map}
        />
      )}
      <View style={styles.rows}>
        <ListGroup>
          <View style={isSideBySide && styles.pair}>
            {isIndoor ? (
              <IndoorRow sport={sport} />
            ) : (
              <GpsRow gps={gps} onAccessPress={onAccessPress} style={cellStyle} />
            )}
            <SensorsRow sensorValues={sensorValues} style={cellStyle} />
          </View>
          <WatchRow />
        </ListGroup>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  growing: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 130 },
  pair: { flexDirection: 'row' },
  cell: { flex: 1 },
  rows: { paddingHorizontal: spacing.lg },
}));
