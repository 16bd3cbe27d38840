import { listPartsAt } from '@lapwing/shared/equipment/partMoves.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';
import { useWearText } from '../equipmentTexts.js';
import { getStatusColor, isServiceDue, PartStatusText, WearBar } from '../WearIndicators.jsx';

/** By name, so that a part keeps its position as it wears. Tyres come before a cassette. */
export const sortParts = parts =>
  [...parts].sort(
    (a, b) => (b.type === 'tyre') - (a.type === 'tyre') || a.name.localeCompare(b.name),
  );

function PartRow({ part, isLast, isBranch, onPress }) {
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {isBranch && (
        <View style={[styles.trunk, !isLast && styles.continuedTrunk]}>
          <View style={styles.branch} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="semiBold">{part.name}</Text>
        <PartStatusText part={part} />
      </View>
      {part.wear && (
        <>
          <View style={styles.bar}>
            <WearBar task={part} />
          </View>
          <Text
            weight="bold"
            align="right"
            color={getStatusColor(part, 'text')}
            style={styles.percent}
          >
            {formatPercent(part.wear.percent / 100)}
          </Text>
        </>
      )}
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

function WheelRow({ wheel, onPress }) {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  const { formatUsage } = useWearText();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={TYPE_ICONS.wheel} size={22} color="accentText" />
      <Text weight="bold" style={styles.texts}>
        {wheel.name}
      </Text>
      {wheel.status === 'replace' || isServiceDue(wheel) ? (
        <PartStatusText part={wheel} />
      ) : (
        <Text variant="caption" color={getStatusColor(wheel, 'textSecondary')}>
          {wheel.wear ? t('status.warning', wheel.wear) : formatUsage(wheel)}
        </Text>
      )}
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

/** A `wheel` with what is on it, or without one the given `parts`. */
export function WheelCard({ wheel, parts, onPartPress }) {
  const styles = useStyles();
  const items = useEquipmentItems();
  const rowParts = sortParts(parts ?? listPartsAt(items, wheel.id));
  return (
    <View style={styles.card}>
      {wheel && <WheelRow wheel={wheel} onPress={() => onPartPress(wheel)} />}
      {rowParts.map(part => (
        <PartRow
          key={part.id}
          part={part}
          isBranch={Boolean(wheel)}
          isLast={part === rowParts.at(-1)}
          onPress={() => onPartPress(part)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
    paddingVertical: 2,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, paddingVertical: spacing.xs },
  bar: { width: '28%' },
  percent: { minWidth: 40, marginRight: -spacing.xs },
  trunk: {
    alignSelf: 'stretch',
    width: 12,
    marginLeft: 10,
    borderLeftWidth: 1,
    borderColor: colors.surface,
  },
  continuedTrunk: { borderColor: colors.mapTrack },
  branch: {
    position: 'absolute',
    left: -1,
    right: 0,
    height: '50%',
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderBottomLeftRadius: 8,
    borderColor: colors.mapTrack,
  },
}));
