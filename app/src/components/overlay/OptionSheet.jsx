import { Icon } from '../content/Icon.jsx';
import { ListGroup, ListRow } from '../content/ListRow.jsx';
import { BottomSheet } from './BottomSheet.jsx';

/**
 * A choice among `options` when `value` is given, otherwise a menu of actions. An option is
 * `{value, label}` plus any ListRow prop. Choosing one closes the sheet and calls `onSelect`.
 */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  const getChoiceProps = isSelected => ({
    role: 'radio',
    'aria-checked': isSelected,
    trailing: isSelected && <Icon name="check" color="accentText" />,
  });
  return (
    <BottomSheet {...sheetProps} onClose={onClose}>
      <ListGroup>
        {options.map(({ value: optionValue, label, ...rowProps }) => (
          <ListRow
            key={optionValue}
            title={label}
            hasChevron={false}
            {...(value !== undefined && getChoiceProps(optionValue === value))}
            {...rowProps}
            onPress={() => {
              onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
