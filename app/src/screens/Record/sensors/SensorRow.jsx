import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { useTheme } from '../../../theme/ThemeProvider.jsx';

const ICONS_BY_MEASUREMENT = {
  heartRate: 'heart-pulse',
  power: 'lightning-bolt',
  speed: 'speedometer',
  cadence: 'rotate-right',
};
const MACHINE_KINDS = ['indoorBike', 'treadmill', 'rower'];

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

export function PairedSensorRow({ sensor, access, ...rowProps }) {
  const { t } = useTranslation('sensors');
  const statusText = t(`status.${getStatusKey(sensor, access)}`, {
    percent: sensor.batteryPercent,
  });
  return <SensorRow sensor={sensor} statusText={statusText} {...rowProps} />;
}
