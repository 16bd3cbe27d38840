import { xor } from 'es-toolkit/array';
import { useDispatch } from 'react-redux';
import { Chip, ChipRow } from '../../../components/controls/Chip.jsx';
import { setLiveFieldNames } from '../../../data/record/recordSettingsSlice.js';
import { LIVE_FIELDS, MAX_FIELD_COUNT, useLiveFieldNames } from '../live/liveFields.js';
import { useFieldFormat } from '../live/useFieldFormat.js';

export function LiveFieldPicker({ sport }) {
  const dispatch = useDispatch();
  const { getFieldLabel } = useFieldFormat(sport);
  const selectedNames = useLiveFieldNames(sport);

  const toggleField = name =>
    dispatch(setLiveFieldNames({ sport, fieldNames: xor(selectedNames, [name]) }));

  return (
    <ChipRow>
      {Object.keys(LIVE_FIELDS).map(name => {
        const index = selectedNames.indexOf(name);
        return (
          <Chip
            key={name}
            role="checkbox"
            label={getFieldLabel(name)}
            icon={index >= 0 ? `numeric-${index + 1}-circle` : 'plus'}
            isSelected={index >= 0}
            isDisabled={index < 0 && selectedNames.length >= MAX_FIELD_COUNT}
            onPress={() => toggleField(name)}
          />
        );
      })}
    </ChipRow>
  );
}
