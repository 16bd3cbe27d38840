import { FieldRow } from '../../../components/form/FieldRow.jsx';
import { QuantityField } from '../../../components/form/QuantityField.jsx';

/** The fields `<namePrefix>Km` and `<namePrefix>H`, side by side. */
export function UsageFields({ control, namePrefix, distanceLabel, timeLabel }) {
  return (
    <FieldRow>
      <QuantityField
        control={control}
        name={`${namePrefix}Km`}
        quantity="usageDistance"
        label={distanceLabel}
      />
      <QuantityField
        control={control}
        name={`${namePrefix}H`}
        quantity="usageTime"
        label={timeLabel}
      />
    </FieldRow>
  );
}
