import { Chip, ChipRow } from './Chip.jsx';
import { useSportOptions } from './SportIcon.jsx';

/** A single choice among all sports. Further props go to the ChipRow. */
export function SportChips({ sport, onChange, ...rowProps }) {
  return (
    <ChipRow {...rowProps}>
      {useSportOptions().map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role="radio"
          isSelected={value === sport}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
