import { ListCard, ListRow } from '@lapwing/app/src/components/content/ListRow.jsx';
import { SegmentedControl } from '@lapwing/app/src/components/controls/SegmentedControl.jsx';
import { useEntitlement } from '@lapwing/app/src/data/subscription/subscriptionApi.js';
import { AllDataList } from '@lapwing/app/src/screens/ActivityDetail/sections/AllDataList.jsx';
import { BestsCard } from '@lapwing/app/src/screens/ActivityDetail/sections/BestsCard.jsx';
import {
  LapsSection,
  listLapKinds,
} from '@lapwing/app/src/screens/ActivityDetail/sections/LapsSection.jsx';
import {
  hasNotes,
  NotesCard,
} from '@lapwing/app/src/screens/ActivityDetail/sections/NotesCard.jsx';
import {
  listUsedZoneTimes,
  ZonesSection,
} from '@lapwing/app/src/screens/ActivityDetail/sections/ZonesSection.jsx';
import { useTrack } from '@lapwing/app/src/screens/ActivityDetail/track/trackModel.js';
import { ActivityEquipmentCard } from '@lapwing/app/src/screens/Equipment/linking/ActivityEquipmentCard.jsx';
import { RecordingReportCard } from '@lapwing/app/src/screens/Record/RecordingReportCard.jsx';
import { SourcesCard } from '@lapwing/app/src/screens/Sources/SourcesCard.jsx';
import { ActivityEffortsCard } from '@lapwing/app/src/screens/Segments/ActivityEffortsCard.jsx';
import { WorkoutResultCard } from '@lapwing/app/src/screens/Workouts/WorkoutResultCard.jsx';
import { spacing } from '@lapwing/app/src/theme/tokens.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** The content of each tab by name; false where the activity has nothing for it. */
function useTabContents(activity, actions) {
  const track = useTrack();
  const hasSegments = useEntitlement().canEdit && track.hasMap;
  const { label, ...exportProps } = actions.export;
  return {
    zones: listUsedZoneTimes(activity).length > 0 && <ZonesSection activity={activity} />,
    laps: listLapKinds(activity, track).length > 0 && (
      <>
        <WorkoutResultCard activity={activity} />
        <LapsSection activity={activity} />
      </>
    ),
    bests: (activity.bests.length > 0 || hasSegments) && (
      <>
        <BestsCard activity={activity} />
        {track.hasMap && <ActivityEffortsCard activity={activity} />}
      </>
    ),
    notes: hasNotes(activity) && <NotesCard activity={activity} />,
    allData: (
      <>
        <ListCard>
          <ListRow {...exportProps} title={label} />
        </ListCard>
        <ActivityEquipmentCard activity={activity} />
        <RecordingReportCard activity={activity} />
        <SourcesCard activityId={activity.id} />
        <AllDataList activity={activity} />
      </>
    ),
  };
}

/** Shows the tab named `value` or, if the activity lacks it, the first. */
export function PaneTabs({ activity, actions, value, onChange }) {
  const { t } = useTranslation('desktop');
  const contents = useTabContents(activity, actions);
  const tabNames = Object.keys(contents).filter(name => contents[name]);
  const shownName = tabNames.includes(value) ? value : tabNames[0];
  return (
    <>
      {tabNames.length > 1 && (
        <SegmentedControl
          label={t('pane.section')}
          options={tabNames.map(name => ({ value: name, label: t(`pane.tabs.${name}`) }))}
          value={shownName}
          onChange={onChange}
        />
      )}
      <View style={styles.content}>{contents[shownName]}</View>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
