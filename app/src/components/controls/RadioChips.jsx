import { Chip, ChipRow } from './Chip.jsx';

/** A single choice among `options`, each a `value` plus Chip props. Further props go to the ChipRow. */
export function RadioChips({ options, value, onChange, children, ...rowProps }) {
  return (
    <ChipRow {...rowProps}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          {...chipProps}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
