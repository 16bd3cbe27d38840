import { useOnlySport } from '../../../data/list/listView.js';
import { useCountText } from '../../../i18n/useCountText.js';

/** Returns `getText(count)`: "12 runs" where the matches share a sport, and otherwise "12 activities". */
export function useActivityCountText() {
  const getCountText = useCountText('views');
  const sport = useOnlySport();
  return count => getCountText([`counts.${sport}`, 'counts.any'], count);
}
