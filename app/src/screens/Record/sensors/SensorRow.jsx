import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/content/IconTile.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';

const SENSOR_KINDS = {
  heartRate: { icon: 'heart-pulse', valueName: 'hr' },
  power: { icon: 'lightning-bolt', valueName: 'powerW' },
  cadence: { icon: 'rotate-right', valueName: 'cadence' },
};
const DEFAULT_KIND = 'heartRate';

export function SensorIcon({ kind = DEFAULT_KIND }) {
  return <IconTile icon={SENSOR_KINDS[kind].icon} color={useTheme().colors.metrics[kind]} />;
}

/** A sensor's name above what it measures and `statusText`. */
export function SensorRow({ sensor: { name, kinds }, statusText, ...rowProps }) {
  const { t } = useTranslation('record');
  const kindNames = kinds.map(kind => t(`fields.${kind}`)).join(', ');
  return (
    <ListRow
      leading={<SensorIcon kind={kinds[0]} />}
      title={name ?? t('sensors.unnamed')}
      caption={[kindNames, statusText].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}

function getStatusKey({ isConnected, batteryPercent }, access) {
  if (isConnected) return batteryPercent === null ? 'connected' : 'battery';
  return access === 'granted' ? 'connecting' : 'disconnected';
}

export function PairedSensorRow({ sensor, access, sensorValues, ...rowProps }) {
  const { t } = useTranslation('record');
  const [kind = DEFAULT_KIND] = sensor.kinds;
  const reading = sensor.isConnected ? sensorValues?.[SENSOR_KINDS[kind].valueName] : null;
  const { value, unit } = useFormatter().formatQuantityParts(kind, reading);
  return (
    <SensorRow
      sensor={sensor}
      statusText={t(`sensors.status.${getStatusKey(sensor, access)}`, {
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
