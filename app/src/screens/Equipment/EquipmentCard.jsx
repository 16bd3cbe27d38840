import { isSpare } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { Card } from '../../components/content/Card.jsx';
import { Text } from '../../components/content/Text.jsx';
import { spacing } from '../../theme/tokens.js';
import { EquipmentIcon } from './EquipmentIcon.jsx';
import { getCountContext, useWearText } from './useWearText.js';
import { STATUS_TONES, WearBadge, WearBar } from './WearIndicators.jsx';

function WearProgress({ item, task }) {
  const { formatAmountParts, formatForecast, formatLimit } = useWearText();
  const { wear, status } = task;
  const subjectName = task.reminder?.name ?? (task.item.id === item.id ? '' : task.item.name);
  const isFine = status === 'fine';
  return (
    <View style={styles.progress}>
      <WearBar task={task} />
      <View style={styles.spread}>
        <Text variant="small" color="textSecondary" style={styles.shrinking}>
          <Text variant="small" weight="bold">
            {`${[subjectName, formatAmountParts(wear.measure, wear.used).value].filter(Boolean).join(' · ')} `}
          </Text>
          {formatLimit(wear)}
        </Text>
        <Text
          variant="small"
          weight={isFine ? 'medium' : 'semiBold'}
          color={isFine ? 'textSecondary' : `${STATUS_TONES[status]}Text`}
        >
          {formatForecast(task)}
        </Text>
      </View>
    </View>
  );
}

/** An entry of groupItems, which opens the item. */
export function EquipmentCard({ entry: { item, partCount, task } }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { formatDay, formatUsage } = useWearText();
  const captionParts = [
    task?.id === item.id ? t(`types.${item.type}`) : formatUsage(item),
    partCount > 0
      ? t('partCount', { count: partCount })
      : t('activityCount', { count: item.activityCount, context: getCountContext(item) }),
    isSpare(item) && t('onShelf'),
    !item.retired && item.defaultFor.length > 0 && t('default'),
  ];
  return (
    <Card
      onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: item.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <EquipmentIcon item={item} size={40} />
        <View style={styles.texts}>
          <View style={styles.spread}>
            <Text variant="subtitle" numberOfLines={2} style={styles.shrinking}>
              {item.name}
            </Text>
            {task && <WearBadge task={task} />}
            {item.retired && (
              <Badge label={t('status.retiredOn', { date: formatDay(item.retiredAtMs) })} />
            )}
          </View>
          <Text variant="small" color="textSecondary">
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {task && <WearProgress item={item} task={task} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  progress: { gap: spacing.xs },
  spread: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
});
