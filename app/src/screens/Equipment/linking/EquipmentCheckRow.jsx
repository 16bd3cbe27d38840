import { useTranslation } from 'react-i18next';
import { CheckRow } from '../../../components/controls/CheckRow.jsx';
import { EquipmentIcon } from '../EquipmentIcon.jsx';
import { useWearText } from '../equipmentTexts.js';

export function EquipmentCheckRow({ item, ...rowProps }) {
  const { t } = useTranslation('equipment');
  const { formatUsage } = useWearText();
  return (
    <CheckRow
      {...rowProps}
      leading={<EquipmentIcon item={item} />}
      title={item.name}
      caption={item.retired ? t('status.retired') : formatUsage(item)}
    />
  );
}
