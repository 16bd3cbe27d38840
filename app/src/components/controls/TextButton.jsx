import { Text } from '../content/Text.jsx';
import { Touchable } from './Touchable.jsx';

/** An action drawn as a link, such as "Edit" beside a section label. */
export function TextButton({ label, color = 'accentText', align = 'center', ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <Text variant="small" weight="bold" color={color} align={align} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}
