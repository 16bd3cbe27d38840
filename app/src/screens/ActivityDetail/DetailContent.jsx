import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_COLUMN_WIDTH } from '../../components/layout/Screen.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { HEADER_HEIGHT, spacing } from '../../theme/tokens.js';
import { ExportActivitySheet } from '../Backup/ExportActivitySheet.jsx';
import { ActivityEquipmentCard } from '../Equipment/linking/ActivityEquipmentCard.jsx';
import { RecordingReportCard } from '../Record/report/RecordingReportCard.jsx';
import { ActivityEffortsCard } from '../Segments/ActivityEffortsCard.jsx';
import { WithheldRouteNotice } from '../Watch/RouteConsentNotice.jsx';
import { BestsCard } from './sections/BestsCard.jsx';
import { LapsSection } from './sections/LapsSection.jsx';
import { MetricsSection } from './sections/MetricsSection.jsx';
import { NotesCard } from './sections/NotesCard.jsx';
import { ZonesSection } from './sections/ZonesSection.jsx';
import { SummaryCard } from './SummaryCard.jsx';
import { TitleBar } from './TitleBar.jsx';
import { ChartCard } from './track/ChartCard.jsx';
import { TrackContext, useTrackModel } from './track/trackModel.js';
import { useActivityActions } from './useActivityActions.js';

export function DetailContent({ activity, overview, isPane, onClose }) {
  const track = useTrackModel(activity, overview);
  const exportSheet = useOverlay();
  const actions = useActivityActions(activity, {
    onExport: exportSheet.open,
    onDeleted: onClose,
  });
  const [isScrolled, setIsScrolled] = useState(false);
  // The second map and the splits start out of view, so they wait for the first map or a scroll.
  const [isDeferring, setIsDeferring] = useState(track.hasMap);

  function handleScroll({ nativeEvent }) {
    setIsScrolled(nativeEvent.contentOffset.y > HEADER_HEIGHT);
    setIsDeferring(false);
  }

  return (
    <TrackContext value={track}>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        <SummaryCard
          activity={activity}
          actions={actions}
          isPane={isPane}
          onClose={isScrolled ? null : onClose}
          onTrackDrawn={() => setIsDeferring(false)}
        />
        <View style={styles.sections}>
          <WithheldRouteNotice activityId={activity.id} />
          <NotesCard activity={activity} />
          <MetricsSection activity={activity} />
          {track.metrics.length > 0 && <ChartCard isMapMounted={!isDeferring} />}
          <LapsSection activity={activity} isDeferred={isDeferring} />
          <ZonesSection activity={activity} />
          <BestsCard activity={activity} />
          {track.hasMap && <ActivityEffortsCard activity={activity} />}
          <ActivityEquipmentCard activity={activity} />
          <RecordingReportCard activity={activity} />
        </View>
      </ScrollView>
      {isScrolled && (
        <TitleBar title={activity.title} actions={actions} isPane={isPane} onClose={onClose} />
      )}
      <ExportActivitySheet
        activity={activity}
        isVisible={exportSheet.isVisible}
        onClose={exportSheet.close}
      />
    </TrackContext>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  sections: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
