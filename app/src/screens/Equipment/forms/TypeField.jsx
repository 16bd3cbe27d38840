import { EQUIPMENT_TYPES } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionTileGroup } from '../../../components/controls/OptionTile.jsx';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';

const TILE_TYPES = ['shoe', 'bike', 'chain', 'tyre'];
const CHIP_TYPES = EQUIPMENT_TYPES.filter(type => !TILE_TYPES.includes(type));

/** The common types as tiles. The last tile reveals the rest. */
export function TypeField({ control, onChange }) {
  const { t } = useTranslation('equipment');
  const { field } = useController({ control, name: 'type' });
  const showsChips = CHIP_TYPES.includes(field.value);
  const changeType = type => {
    field.onChange(type);
    onChange?.(type);
  };
  const toOption = type => ({ value: type, label: t(`types.${type}`), icon: TYPE_ICONS[type] });
  return (
    <Field label={t('form.type')}>
      <OptionTileGroup
        label={t('form.type')}
        options={[
          ...TILE_TYPES.map(toOption),
          { value: 'other', label: t('form.moreTypes'), icon: 'dots-horizontal' },
        ]}
        value={showsChips ? 'other' : field.value}
        onChange={changeType}
      />
      {showsChips && (
        <RadioChips options={CHIP_TYPES.map(toOption)} value={field.value} onChange={changeType} />
      )}
    </Field>
  );
}
