import { Text } from '../../../components/content/Text.jsx';
import { Chip, MAX_CHIP_FONT_SCALE } from '../../../components/controls/Chip.jsx';

/** `choices` are from useFilterChoices. */
export function ChoiceChips({ choices, role = 'checkbox' }) {
  return choices.map(({ key, icon, label, countText, isSelected, toggleChoice }) => (
    <Chip
      key={key}
      role={role}
      icon={icon}
      aria-label={`${label} ${countText}`}
      isSelected={isSelected}
      onPress={toggleChoice}
      label={
        <>
          {`${label} `}
          <Text
            variant="caption"
            color={isSelected ? 'accentText' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_CHIP_FONT_SCALE}
          >
            {countText && `· ${countText}`}
          </Text>
        </>
      }
    />
  ));
}
