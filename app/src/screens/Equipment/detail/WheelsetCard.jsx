import { listPartsAt } from '@lapwing/shared/equipment/partMoves.js';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { createStyles } from '../../../theme/createStyles.js';
import { useWearText } from '../equipmentTexts.js';
import { sortParts, WheelCard } from './WheelCard.jsx';

const MIN_TEXT_WIDTH = 120;

/** The wheels among `parts` with what is on them, then the others, below the heading in `children`. */
export function WheelGroup({ parts, onPartPress, children }) {
  const styles = useStyles();
  const [wheels, otherParts] = partition(parts, ({ type }) => type === 'wheel');
  if (parts.length === 0 && !children) return null;
  return (
    <View style={styles.group}>
      {children}
      {sortParts(wheels).map(wheel => (
        <WheelCard key={wheel.id} wheel={wheel} onPartPress={onPartPress} />
      ))}
      {otherParts.length > 0 && <WheelCard parts={otherParts} onPartPress={onPartPress} />}
    </View>
  );
}

/** The wheelset of `bike`. */
export function WheelsetCard({ bike, wheelset, onPartPress }) {
  const { t } = useTranslation('equipment');
  const styles = useStyles();
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  const { formatUsage } = useWearText();
  const items = useEquipmentItems();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const count = listPartsAt(items, null).filter(({ type }) => type === 'wheelset').length;
  return (
    <WheelGroup parts={listPartsAt(items, wheelset.id)} onPartPress={onPartPress}>
      <View style={styles.header}>
        <Touchable
          onPress={() => navigation.push('EquipmentDetail', { equipmentId: wheelset.id })}
          style={[styles.texts, { flexBasis }]}
        >
          <Text variant="subtitle">{wheelset.name}</Text>
          <Text variant="caption" color="textSecondary">
            {[formatUsage(wheelset), count > 0 && t('wheelset.spareCount', { count })]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Touchable>
        {canEdit && !bike.retired && (
          <Button
            isCompact
            icon="swap-horizontal"
            label={t('swap.action')}
            onPress={() => navigation.navigate('EquipmentSwap', { bikeId: bike.id })}
          />
        )}
      </View>
    </WheelGroup>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  group: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxs,
    paddingLeft: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
}));
