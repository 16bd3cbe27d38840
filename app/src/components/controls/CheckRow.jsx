import { Icon } from '../content/Icon.jsx';
import { ListRow } from '../content/ListRow.jsx';

export function CheckMark({ isChecked, size = 24 }) {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={size}
      color={isChecked ? 'accentText' : 'outline'}
    />
  );
}

/** A ListRow that is a checkbox as a whole. */
export function CheckRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
