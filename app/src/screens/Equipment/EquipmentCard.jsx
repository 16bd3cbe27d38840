import { isSpare } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { Card } from '../../components/content/Card.jsx';
import { Text } from '../../components/content/Text.jsx';
import { SpreadRow } from '../../components/layout/SpreadRow.jsx';
import { spacing } from '../../theme/tokens.js';
import { EquipmentIcon } from './EquipmentIcon.jsx';
import { getCountContext, useWearText } from './equipmentTexts.js';
import { getStatusColor, WearBadge, WearBar } from './WearIndicators.jsx';

function WearProgress({ item, task }) {
  const { formatAmountParts, formatForecast, formatLimit } = useWearText();
  const { wear, status } = task;
  const subjectName = task.reminder?.name ?? (task.item.id === item.id ? '' : task.item.name);
  const isFine = status === 'fine';
  return (
    <View style={styles.progress}>
      <WearBar task={task} />
      <SpreadRow>
        <Text variant="small" color="textSecondary">
          <Text variant="small" weight="bold">
            {`${[subjectName, formatAmountParts(wear.measure, wear.used).value].filter(Boolean).join(' · ')} `}
          </Text>
          {formatLimit(wear)}
        </Text>
        <Text
          variant="small"
          weight={isFine ? 'medium' : 'semiBold'}
          color={getStatusColor(task, 'textSecondary')}
        >
          {formatForecast(task)}
        </Text>
      </SpreadRow>
    </View>
  );
}

/** A card that opens `item`. */
export function ItemCard({ item, captionParts, trailing, children }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: item.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <EquipmentIcon item={item} size={40} />
        <View style={styles.texts}>
          <SpreadRow>
            <Text variant="subtitle">{item.name}</Text>
            {trailing}
          </SpreadRow>
          <Text variant="small" color="textSecondary">
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** An entry of groupItems. */
export function EquipmentCard({ entry: { item, partCount, task } }) {
  const { t } = useTranslation('equipment');
  const { formatDay, formatUsage } = useWearText();
  const captionParts = [
    task?.id === item.id ? t(`types.${item.type}`) : formatUsage(item),
    partCount > 0
      ? t('partCount', { count: partCount })
      : t('activityCount', { count: item.activityCount, context: getCountContext(item) }),
    isSpare(item) && t('onShelf'),
    !item.retired &&
      item.rules.length > 0 &&
      t(item.defaultFor.length > 0 ? 'default' : 'ruleCount', { count: item.rules.length }),
  ];
  const retiredBadge = item.retired && (
    <Badge label={t('status.retiredOn', { date: formatDay(item.retiredAtMs) })} />
  );
  return (
    <ItemCard
      item={item}
      captionParts={captionParts}
      trailing={task ? <WearBadge task={task} /> : retiredBadge}
    >
      {task && <WearProgress item={item} task={task} />}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  progress: { gap: spacing.xs },
});
