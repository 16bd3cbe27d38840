import { Icon } from '../content/Icon.jsx';

/** The icons after the title of a list row that is a race, or a leg of a multisport event. */
export function RowMarks({ row: { isRace, multisportKey }, style }) {
  return (
    <>
      {isRace && <Icon name="flag-checkered" size={15} color="warningText" style={style} />}
      {Boolean(multisportKey) && (
        <Icon name="link-variant" size={15} color="textSecondary" style={style} />
      )}
    </>
  );
}
