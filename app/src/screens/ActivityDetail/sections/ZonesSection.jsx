import { useTranslation } from 'react-i18next';
import { ZoneBars } from '../../../components/chart/ZoneBars.jsx';
import { DefaultProfileNotice } from '../../../components/status/DefaultProfileNotice.jsx';
import { TitledCard } from './TitledCard.jsx';

export const listUsedZoneTimes = activity =>
  activity.zoneTimes.filter(({ timesS }) => timesS.some(timeS => timeS > 0));

export function ZonesSection({ activity }) {
  const { t } = useTranslation('detail');
  return listUsedZoneTimes(activity).map(({ metric, timesS }) => (
    <TitledCard key={metric} title={t(`zones.${metric}`)}>
      <ZoneBars timesS={timesS} durationS={activity.durationS} />
      {metric === 'hr' && <DefaultProfileNotice />}
    </TitledCard>
  ));
}
