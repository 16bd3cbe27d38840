import { measuresDistance } from '@lapwing/shared/recording/sensors/pairedSensor.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListGroup, ListRow } from '../../../components/content/ListRow.jsx';
import { TrackMap } from '../../../components/map/TrackMap.jsx';
import { useGetSensorStatusQuery } from '../../../data/record/recordApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { WatchRow } from '../../Watch/WatchRow.jsx';
import { GpsBadge } from '../GpsBadge.jsx';
import { PairedSensorRow, SensorIcon } from '../sensors/SensorRow.jsx';

function GpsRow({ gps: { access, quality, accuracyM }, onAccessPress }) {
  const { t } = useTranslation('record');
  const { formatQuantity } = useFormatter();
  const isOff = quality === 'off';
  const signalCaption = accuracyM
    ? t('gps.accuracy', { accuracy: formatQuantity('elevation', accuracyM) })
    : t('gps.searching');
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
      trailing={<GpsBadge quality={quality} />}
      onPress={isOff ? onAccessPress : undefined}
    />
  );
}

function IndoorRow({ sport }) {
  const { t } = useTranslation('sensors');
  const sensor = useGetSensorStatusQuery().data?.pairedSensors.find(
    candidate => candidate.isConnected && measuresDistance(candidate, sport),
  );
  const texts = sensor
    ? t('indoorDistance', { name: sensor.name ?? t('unnamed'), returnObjects: true })
    : { title: t('record:timeOnly'), caption: t('record:indoorNote') };
  return <ListRow leading={<IconTile icon="timer-outline" />} {...texts} />;
}

function SensorRows({ sensorValues }) {
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const { pairedSensors = [], access } = useGetSensorStatusQuery().data ?? {};
  const openSensors = () => navigation.navigate('Sensors');
  if (pairedSensors.length === 0) {
    return (
      <ListRow
        leading={<SensorIcon />}
        title={t('sensors:title')}
        caption={t('sensors:addCaption')}
        onPress={openSensors}
      />
    );
  }
  return pairedSensors.map(sensor => (
    <PairedSensorRow
      key={sensor.id}
      sensor={sensor}
      access={access}
      sensorValues={sensorValues}
      onPress={openSensors}
    />
  ));
}

/** What will measure the activity: the position with its GPS quality, sensors and the watch. */
export function ReadinessCard({ sport, isIndoor, gps, sensorValues, onAccessPress }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const hasMap = !isIndoor && gps.quality !== 'off';
  return (
    <Card style={[styles.card, hasMap && styles.growing]}>
      {hasMap && (
        <TrackMap label={t('ready.map')} position={gps.position} isFollowing style={styles.map} />
      )}
      <View style={styles.rows}>
        <ListGroup>
          {isIndoor ? (
            <IndoorRow sport={sport} />
          ) : (
            <GpsRow gps={gps} onAccessPress={onAccessPress} />
          )}
          <SensorRows sensorValues={sensorValues} />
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
  rows: { paddingHorizontal: spacing.lg },
}));
