import { listIds } from '@lapwing/shared/collections.js';
import { canHold, listSuggestedLimitsKm } from '@lapwing/shared/equipment/equipmentTypes.js';
import { listPartsAt } from '@lapwing/shared/equipment/partMoves.js';
import { intersection, xor } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/content/ListRow.jsx';
import { SwitchRow } from '../../../components/controls/SwitchRow.jsx';
import { Field } from '../../../components/form/Field.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { EquipmentCheckRow } from '../linking/EquipmentCheckRow.jsx';

const WHEELSET = { type: 'wheelset' };

/**
 * What a new wheelset at `parentId` starts with: the parts that are there already, or else new ones.
 * Returns the form's `field` and the `values` for createEquipment.
 */
export function useWheelsetParts(items, parentId) {
  const { t } = useTranslation('equipment');
  const { unitSystem } = useFormatter();
  const [toggledIds, setToggledIds] = useState([]);
  const [addsParts, setAddsParts] = useState(true);
  const candidates = listPartsAt(items, parentId).filter(
    part => canHold(WHEELSET, part) && part.type !== 'other',
  );
  const candidateIds = listIds(candidates);
  const partIds = intersection(xor(parentId ? candidateIds : [], toggledIds), candidateIds);

  const buildPart = (nameKey, type) => ({
    name: t(`wheelset.partNames.${nameKey}`),
    type,
    limitKm: listSuggestedLimitsKm(type, unitSystem)[1],
  });
  const newParts = [
    { ...buildPart('frontWheel', 'wheel'), newParts: [buildPart('frontTyre', 'tyre')] },
    {
      ...buildPart('rearWheel', 'wheel'),
      newParts: [buildPart('rearTyre', 'tyre'), buildPart('cassette', 'cassette')],
    },
  ];
  const field = (
    <Field label={t('wheelset.parts')}>
      <ListCard>
        {candidates.map(part => (
          <EquipmentCheckRow
            key={part.id}
            item={part}
            isChecked={partIds.includes(part.id)}
            onChange={() => setToggledIds(xor(toggledIds, [part.id]))}
          />
        ))}
        {partIds.length === 0 && (
          <SwitchRow
            title={t('wheelset.newParts')}
            caption={t('wheelset.newPartsHint')}
            value={addsParts}
            onChange={setAddsParts}
          />
        )}
      </ListCard>
    </Field>
  );
  return {
    field,
    values: { partIds, newParts: addsParts && partIds.length === 0 ? newParts : [] },
  };
}
