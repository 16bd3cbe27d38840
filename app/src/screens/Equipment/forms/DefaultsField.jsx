import {
  applyDefaultFor,
  getActivityKind,
  listCandidateSports,
  listOwnKinds,
} from '@lapwing/shared/equipment/activityKinds.js';
import { listHandoverNames } from '@lapwing/shared/equipment/ruleFields.js';
import { xor } from 'es-toolkit/array';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SportIcon } from '../../../components/activity/SportIcon.jsx';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { SwitchRow } from '../../../components/controls/SwitchRow.jsx';

function SportRow({ sport, activityKinds, onChange }) {
  const { t } = useTranslation('equipment');
  const renderChip = isIndoor => {
    const kind = getActivityKind({ sport, isIndoor });
    const label = t(isIndoor ? 'form.indoor' : 'form.outdoor');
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
      trailing={<ChipRow>{[false, true].map(renderChip)}</ChipRow>}
    />
  );
}

/** The rows, for a ListCard, that choose which new activities get the item. */
export function DefaultsField({ control, equipmentId, items }) {
  const { t } = useTranslation('equipment');
  const { field } = useController({ control, name: 'defaultFor' });
  const [type, sport] = useWatch({ control, name: ['type', 'sport'] });
  const item = { id: equipmentId, type, sport, rules: applyDefaultFor([], field.value) };
  const isDefault = field.value.length > 0;
  const names = listHandoverNames(items, item, item.rules).join(', ');
  return (
    <>
      <SwitchRow
        title={t('form.isDefault', { sport: t(`sports.${sport}`) })}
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
