import {
  listActivityKinds,
  listCandidateSports,
  listOwnKinds,
  parseActivityKind,
  releaseDefaults,
} from '@lapwing/shared/equipment/defaultEquipment.js';
import { xor } from 'es-toolkit/array';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SportIcon } from '../../../components/activity/SportIcon.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { SwitchRow } from '../../../components/controls/SwitchRow.jsx';

function SportRow({ sport, activityKinds, onChange }) {
  const { t } = useTranslation('equipment');
  const renderChip = kind => {
    const label = t(parseActivityKind(kind).isIndoor ? 'form.indoor' : 'form.outdoor');
    const isSelected = activityKinds.includes(kind);
    return (
      <Chip
        key={kind}
        role="checkbox"
        label={label}
        aria-label={`${t(`sports.${sport}`)}, ${label}`}
        icon={isSelected ? 'check' : undefined}
        isSelected={isSelected}
        onPress={() => onChange(xor(activityKinds, [kind]))}
      />
    );
  };
  return (
    <ListRow
      leading={<SportIcon sport={sport} />}
      title={t(`sports.${sport}`)}
      trailing={<ChipRow>{listActivityKinds(sport).map(renderChip)}</ChipRow>}
    />
  );
}

/** The rows, for a ListCard, that choose which new activities get the item. */
export function DefaultsField({ control, equipmentId, items }) {
  const { t } = useTranslation('equipment');
  const { field } = useController({ control, name: 'defaultFor' });
  const [type, sport] = useWatch({ control, name: ['type', 'sport'] });
  const item = { id: equipmentId, type, sport, defaultFor: field.value };
  const isDefault = field.value.length > 0;
  const names = releaseDefaults(items, item)
    .map(released => items.find(({ id }) => id === released.id).name)
    .join(', ');
  return (
    <>
      <SwitchRow
        title={t('form.isDefault')}
        caption={t(names ? 'form.defaultTakeover' : 'form.defaultHint', { names })}
        value={isDefault}
        onChange={isOn => field.onChange(isOn ? listOwnKinds(item) : [])}
      />
      {isDefault &&
        listCandidateSports(item).map(rowSport => (
          <SportRow
            key={rowSport}
            sport={rowSport}
            activityKinds={field.value}
            onChange={field.onChange}
          />
        ))}
    </>
  );
}
