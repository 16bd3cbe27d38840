import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/content/Card.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { TextButton } from '../../../components/controls/TextButton.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { spacing } from '../../../theme/tokens.js';
import { EquipmentIcon } from '../EquipmentIcon.jsx';
import { useWearText } from '../equipmentTexts.js';
import { WearBar } from '../WearIndicators.jsx';
import { EquipmentPickerSheet, hasChoicesForSport } from './EquipmentPickerSheet.jsx';

/** The equipment of the next recording. */
export function RecordEquipmentCard({ sport, selectedItems, onChange }) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const { formatUsage } = useWearText();
  const items = useEquipmentItems();
  const sheet = useOverlay();
  const [firstItem] = selectedItems;
  if (!firstItem && !(canEdit && hasChoicesForSport(items, sport))) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={firstItem && <EquipmentIcon item={firstItem} />}
        title={selectedItems.map(item => item.name).join(', ') || t('record.none')}
        caption={firstItem && formatUsage(firstItem)}
        trailing={
          canEdit && (
            <TextButton
              label={t('record.change')}
              aria-label={t('record.changeLabel')}
              onPress={sheet.open}
            />
          )
        }
        style={styles.row}
      />
      {firstItem && <WearBar task={firstItem} />}
      <EquipmentPickerSheet
        isVisible={sheet.isVisible}
        sport={sport}
        selectedItems={selectedItems}
        onChange={onChange}
        onClose={sheet.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.md },
  row: { marginVertical: -spacing.sm },
});
