import { listPartsAt } from '@lapwing/shared/equipment/partMoves.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { SpreadRow } from '../../../components/layout/SpreadRow.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';
import { useWearText } from '../equipmentTexts.js';
import { getStatusColor, isServiceDue, PartStatusText, WearBar } from '../WearIndicators.jsx';

const MIN_TEXT_WIDTH = 88;
// Half of a character's width, since a name may take two lines.
const WIDTH_PER_NAME_CHARACTER = 4;

/** By name, so that a part keeps its position as it wears. Tyres come before a cassette. */
export const sortParts = parts =>
  [...parts].sort(
    (a, b) => (b.type === 'tyre') - (a.type === 'tyre') || a.name.localeCompare(b.name),
  );

function PartRow({ part, isLast, isBranch, onPress }) {
  const styles = useStyles();
  const { formatPercent } = useFormatter();
  const flexBasis =
    Math.max(MIN_TEXT_WIDTH, WIDTH_PER_NAME_CHARACTER * part.name.length) *
    useWindowDimensions().fontScale;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {isBranch && (
        <View style={[styles.trunk, !isLast && styles.continuedTrunk]}>
          <View style={styles.branch} />
        </View>
      )}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis }]}>
          <Text weight="semiBold">{part.name}</Text>
          <PartStatusText part={part} />
        </View>
        {part.wear && (
          <View style={styles.gauge}>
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
          </View>
        )}
      </View>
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
      <SpreadRow style={styles.content}>
        <Text weight="bold">{wheel.name}</Text>
        {wheel.status === 'replace' || isServiceDue(wheel) ? (
          <PartStatusText part={wheel} />
        ) : (
          <Text variant="caption" color={getStatusColor(wheel, 'textSecondary')}>
            {wheel.wear ? t('status.warning', wheel.wear) : formatUsage(wheel)}
          </Text>
        )}
      </SpreadRow>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  gauge: {
    flexGrow: 1,
    flexBasis: 100,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  bar: { flex: 1 },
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
