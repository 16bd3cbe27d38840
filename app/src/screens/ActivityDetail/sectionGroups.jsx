// An activity's sections, in the groups that the phone and the desktop order differently. With
// `isDeferred`, a section that reads much waits.
import { usePreloadTrack } from '../../data/detail/detailApi.js';
import { ActivityEquipmentCard } from '../Equipment/linking/ActivityEquipmentCard.jsx';
import { MultisportCard } from '../Multisport/MultisportCard.jsx';
import { RecordingReportCard } from '../Record/RecordingReportCard.jsx';
import { SameRouteCard } from '../SameRoute/SameRouteCard.jsx';
import { ActivityEffortsCard } from '../Segments/ActivityEffortsCard.jsx';
import { SourcesCard } from '../Sources/SourcesCard.jsx';
import { WithheldRouteNotice } from '../Watch/RouteConsentNotice.jsx';
import { WorkoutResultCard } from '../Workouts/WorkoutResultCard.jsx';
import { BestsCard } from './sections/BestsCard.jsx';
import { LapsSection } from './sections/LapsSection.jsx';
import { MetricsSection } from './sections/MetricsSection.jsx';
import { NotesCard } from './sections/NotesCard.jsx';
import { ZonesSection } from './sections/ZonesSection.jsx';
import { useTrack } from './track/trackModel.js';

export function OverviewSections({ activity, isDeferred, hasMetrics = true }) {
  const track = useTrack();
  return (
    <>
      <WithheldRouteNotice activityId={activity.id} />
      <MultisportCard activity={activity} />
      <NotesCard activity={activity} />
      <MetricsSection activity={activity} hasMetrics={hasMetrics} />
      {track.hasMap && !isDeferred && <SameRouteCard activityId={activity.id} />}
    </>
  );
}

export function LapSections({ activity, isDeferred, hasBars }) {
  // A long track opens from its stored overview, and neither device laps nor cached splits derive it.
  // Without the preload, the first range that is selected would wait for that.
  const hasEveryPoint = useTrack().wholeOverview.t.length >= activity.pointCount;
  usePreloadTrack(activity, { skip: isDeferred || hasEveryPoint });
  return (
    <>
      <WorkoutResultCard activity={activity} />
      <LapsSection activity={activity} isDeferred={isDeferred} hasBars={hasBars} />
      <ZonesSection activity={activity} />
    </>
  );
}

export function FurtherSections({ activity }) {
  const track = useTrack();
  return (
    <>
      <BestsCard activity={activity} />
      {track.hasMap && <ActivityEffortsCard activity={activity} />}
      <ActivityEquipmentCard activity={activity} />
      <RecordingReportCard activity={activity} />
      <SourcesCard activityId={activity.id} />
    </>
  );
}
