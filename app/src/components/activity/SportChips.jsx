import { RadioChips } from '../controls/RadioChips.jsx';
import { useSportOptions } from './SportIcon.jsx';

/** A single choice among all sports. Further props go to RadioChips. */
export function SportChips({ sport, ...chipsProps }) {
  return <RadioChips {...chipsProps} options={useSportOptions()} value={sport} />;
}
