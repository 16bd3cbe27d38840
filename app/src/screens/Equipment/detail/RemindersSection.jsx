import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useUndoableChange } from '../../../components/overlay/useUndoToast.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { spacing } from '../../../theme/tokens.js';
import { useWearText } from '../equipmentTexts.js';
import { WearBar } from '../WearIndicators.jsx';

const MIN_TEXT_WIDTH = 120;

function ReminderCard({ reminder, onEdit }) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const { formatAmount, formatRemaining } = useWearText();
  const { applyChange } = useUndoableChange();
  const { id, name, intervalKm, intervalH, intervalMonths, status } = reminder;
  const intervals = [
    intervalKm && formatAmount('distance', intervalKm),
    intervalH && formatAmount('time', intervalH),
    intervalMonths && t('reminders.monthCount', { count: intervalMonths }),
  ];
  const isDue = status === 'replace';
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const Container = canEdit ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Container onPress={onEdit} style={[styles.texts, { flexBasis }]}>
        <Text weight="bold">{name}</Text>
        <WearBar task={reminder} height={4} />
        <Text variant="caption" color={isDue ? 'dangerText' : 'textSecondary'}>
          {t(isDue ? 'reminders.dueCaption' : 'reminders.caption', {
            interval: intervals.filter(Boolean).join(t('reminders.intervalSeparator')),
            remaining: formatRemaining(reminder),
          })}
        </Text>
      </Container>
      {canEdit && (
        <Button
          isCompact
          variant={isDue ? 'primary' : 'tonal'}
          label={t('actions.done')}
          aria-label={t('reminders.doneLabel', { name })}
          onPress={() =>
            applyChange(t('reminders.logged', { name }), 'equipment.completeReminder', id)
          }
        />
      )}
    </Card>
  );
}

/** `onNavigate` is called before a form opens. */
export function RemindersSection({ item, onNavigate }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  if (item.retired || (!canEdit && item.reminders.length === 0)) return null;
  const openForm = reminder => {
    onNavigate?.();
    navigation.navigate('EquipmentReminder', { equipmentId: item.id, reminder });
  };
  return (
    <>
      <SectionLabel
        title={t('reminders.title')}
        actionLabel={canEdit && t('reminders.add')}
        onActionPress={() => openForm()}
      />
      {item.reminders.map(reminder => (
        <ReminderCard key={reminder.id} reminder={reminder} onEdit={() => openForm(reminder)} />
      ))}
      {item.reminders.length === 0 && <Footnote message={t('reminders.empty')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch', gap: spacing.xs },
});
