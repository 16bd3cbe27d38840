import { findZoneIndex } from '@lapwing/shared/calc/zones.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { usePairedSensorKinds } from '../../../data/record/recordApi.js';
import { useListZoneSetsQuery } from '../../../data/settings/athleteApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { LIGHT_COLORS } from '../../../theme/colors.js';
import { createStyles } from '../../../theme/createStyles.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';

// The top zone has no upper bound, so it is drawn as wide as the zone below it.
function getPercentInZone(bounds, zoneIndex, hr) {
  const widthIndex = Math.min(zoneIndex, bounds.length - 2);
  const zoneWidth = bounds[widthIndex + 1] - bounds[widthIndex];
  return Math.min(100, (100 * (hr - bounds[zoneIndex])) / zoneWidth);
}

function ZoneScale({ bounds, zoneIndex, hr }) {
  const styles = useStyles();
  return (
    <View style={styles.scale}>
      {useTheme().colors.zones.map((backgroundColor, index) => (
        <View
          key={index}
          style={[styles.zone, { backgroundColor }, index === zoneIndex && styles.activeZone]}
        >
          {index === zoneIndex && (
            <View style={[styles.marker, { left: `${getPercentInZone(bounds, index, hr)}%` }]} />
          )}
        </View>
      ))}
    </View>
  );
}

/** The heart rate with its zone. `hr` is null without a sensor and during a dropout. */
export function HeartRateZone({ hr, sport }) {
  const { t } = useTranslation('record');
  const { colors } = useTheme();
  const styles = useStyles();
  const { value, unit } = useFormatter().formatQuantityParts('heartRate', hr);
  const zoneSets = useListZoneSetsQuery().data;
  const bounds = zoneSets?.find(set => set.sport === sport && set.metric === 'hr').bounds;
  const zoneIndex = hr && bounds ? findZoneIndex(bounds, hr) : -1;
  const hasSensor = usePairedSensorKinds().includes('heartRate');
  const missingValueKey = hasSensor ? 'live.noHeartRate' : 'live.noHeartRateSensor';
  return (
    <View accessible style={styles.container}>
      <View style={styles.row}>
        <Icon name="heart" size={26} color={colors.metrics.heartRate} />
        <Text variant="headline" isTabular style={styles.value}>
          {value}
          <Text variant="small" color="textSecondary">{` ${unit}`}</Text>
        </Text>
        {zoneIndex >= 0 ? (
          <View style={[styles.pill, { backgroundColor: colors.zones[zoneIndex] }]}>
            <Text variant="caption" weight="bold" color={LIGHT_COLORS.text}>
              {t('live.zone', { number: zoneIndex + 1, name: t(`zoneNames.${zoneIndex}`) })}
            </Text>
          </View>
        ) : (
          <Text variant="small" color="textSecondary">
            {t(hr ? 'live.belowZones' : missingValueKey)}
          </Text>
        )}
      </View>
      {hasSensor && <ZoneScale bounds={bounds} zoneIndex={zoneIndex} hr={hr} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: {
    gap: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  value: { flexGrow: 1 },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radii.pill },
  scale: { height: 16, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  zone: { flex: 1, height: 6, borderRadius: radii.pill, opacity: 0.55 },
  activeZone: { height: 10, opacity: 1 },
  marker: {
    top: -3,
    width: 4,
    height: 16,
    marginLeft: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
