import { useTheme } from '@lapwing/app/src/theme/ThemeProvider.jsx';
import { useState } from 'react';

function Input({ mode, label, value, minDate, maxDate, onChange }) {
  const { colors, fonts, radii, isDark } = useTheme();
  // A year passes through 0002, 0020 and 0202 while it is typed, so invalid text stays local.
  const [invalidText, setInvalidText] = useState(null);
  const handleChange = ({ target }) => {
    setInvalidText(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  };
  const style = {
    boxSizing: 'border-box',
    width: '100%',
    height: 48,
    padding: '0 14px',
    border: 0,
    borderRadius: radii.input,
    background: colors.surfaceVariant,
    color: invalidText === null ? colors.text : colors.dangerText,
    colorScheme: isDark ? 'dark' : 'light',
    font: `15px ${fonts.semiBold}`,
  };
  return (
    <input
      required
      type={mode}
      aria-label={label}
      value={invalidText ?? value ?? ''}
      min={minDate}
      max={maxDate}
      onChange={handleChange}
      onBlur={() => setInvalidText(null)}
      style={style}
    />
  );
}

/** The `datePicker` adapter on the browser's date and time inputs. */
export const datePicker = { Input };
