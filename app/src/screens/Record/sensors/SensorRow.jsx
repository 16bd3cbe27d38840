import { VALUE_NAMES_BY_MEASUREMENT } from '@lapwing/shared/recording/sensors/pairedSensor.js';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';

const ICONS_BY_MEASUREMENT = {
  heartRate: 'heart-pulse',
  power: 'lightning-bolt',
  speed: 'speedometer',
  cadence: 'rotate-right',
};
const MACHINE_KINDS = ['indoorBike', 'treadmill', 'rower'];
// These show their speed as the sport's pace.
const SPORTS_BY_DISTANCE_KIND = { footPod: 'run', treadmill: 'run', rower: 'row' };

function getMainMeasurement({ kinds, measurements = kinds }) {
  const [measurement = 'heartRate'] = measurements;
  return measurement in ICONS_BY_MEASUREMENT ? measurement : 'speed';
}

function listTypeKeys({ kinds, measurements, distanceKinds }) {
  const machineKind = distanceKinds?.find(kind => MACHINE_KINDS.includes(kind));
  if (machineKind) return [`machines.${machineKind}`];
  return measurements?.map(name => `measurements.${name}`) ?? kinds.map(kind => `kinds.${kind}`);
}

export function SensorIcon({ measurement = 'heartRate' }) {
  const color = useTheme().colors.metrics[measurement];
  return <IconTile icon={ICONS_BY_MEASUREMENT[measurement]} color={color} />;
}

/** A sensor's name above what it measures and `statusText`. */
export function SensorRow({ sensor, statusText, ...rowProps }) {
  const { t } = useTranslation('sensors');
  const typeText = listTypeKeys(sensor)
    .map(key => t(key))
    .join(', ');
  return (
    <ListRow
      leading={<SensorIcon measurement={getMainMeasurement(sensor)} />}
      title={sensor.name ?? t('unnamed')}
      caption={[typeText, statusText].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}

function getStatusKey({ isConnected, batteryPercent }, access) {
  if (isConnected) return batteryPercent === null ? 'connected' : 'battery';
  return access === 'granted' ? 'connecting' : 'disconnected';
}

export function PairedSensorRow({ sensor, access, sensorValues, ...rowProps }) {
  const { t } = useTranslation('sensors');
  const measurement = getMainMeasurement(sensor);
  const valueName = VALUE_NAMES_BY_MEASUREMENT[measurement];
  const reading = sensor.isConnected ? sensorValues?.[valueName] : null;
  const sport = SPORTS_BY_DISTANCE_KIND[sensor.distanceKinds?.[0]];
  const { value, unit } = useFormatter().formatQuantityParts(measurement, reading, { sport });
  return (
    <SensorRow
      sensor={sensor}
      statusText={t(`status.${getStatusKey(sensor, access)}`, {
        percent: sensor.batteryPercent,
      })}
      trailing={
        Boolean(unit) && (
          <Text variant="small" color="textSecondary">
            <Text variant="subtitle" isTabular>
              {value}
            </Text>{' '}
            {unit}
          </Text>
        )
      }
      {...rowProps}
    />
  );
}
