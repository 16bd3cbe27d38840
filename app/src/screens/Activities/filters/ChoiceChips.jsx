import { Chip } from '../../../components/Chip.jsx';
import { Text } from '../../../components/Text.jsx';

/** `choices` are from useFilterChoices. */
export function ChoiceChips({ choices }) {
  return choices.map(({ key, label, countText, isSelected, toggleChoice }) => (
    <Chip
      key={key}
      role="checkbox"
      isSelected={isSelected}
      onPress={toggleChoice}
      label={
        <>
          {`${label} `}
          <Text variant="caption" color={isSelected ? 'accentText' : 'textSecondary'}>
            {countText}
          </Text>
        </>
      }
    />
  ));
}
