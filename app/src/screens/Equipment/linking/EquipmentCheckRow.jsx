import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { EquipmentIcon } from '../EquipmentIcon.jsx';
import { useWearText } from '../useWearText.js';

export function EquipmentCheckRow({ item, isChecked, onChange }) {
  const { t } = useTranslation('equipment');
  const { formatUsage } = useWearText();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<EquipmentIcon item={item} />}
      title={item.name}
      caption={item.retired ? t('status.retired') : formatUsage(item)}
      trailing={
        <Icon
          name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
          color={isChecked ? 'accentText' : 'outline'}
          size={24}
        />
      }
      hasChevron={false}
      onPress={() => onChange(!isChecked)}
    />
  );
}
