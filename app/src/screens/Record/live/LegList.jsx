import { useTranslation } from 'react-i18next';
import { SportIcon } from '../../../components/activity/SportIcon.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { getSportLabel } from '../../../i18n/getSportLabel.js';
import { describeProgress } from '../../../i18n/recordingText.js';
import { useFormatter } from '../../../i18n/useFormatter.js';

/** The legs of a multisport recording that are done. */
export function LegList({ legs }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListCard>
      {legs.map((leg, index) => (
        <ListRow
          key={index}
          leading={<SportIcon sport={leg.sport} subSport={leg.subSport} hasTile />}
          title={getSportLabel(leg, t)}
          value={describeProgress({ ...leg, ...leg.totals }, formatter)}
        />
      ))}
    </ListCard>
  );
}
