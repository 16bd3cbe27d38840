import { withProGate } from '../../screens/Pro/withProGate.jsx';
import { NewSegmentScreen } from '../../screens/Segments/forms/NewSegmentScreen.jsx';
import { RenameSegmentScreen } from '../../screens/Segments/forms/RenameSegmentScreen.jsx';
import { SegmentDetailScreen } from '../../screens/Segments/SegmentDetailScreen.jsx';
import { SegmentsScreen } from '../../screens/Segments/SegmentsScreen.jsx';
import { StravaRow } from '../../screens/Segments/strava/StravaRow.jsx';

export const segmentsRoutes = {
  stackScreens: {
    Segments: withProGate(SegmentsScreen),
    SegmentDetail: withProGate(SegmentDetailScreen),
  },
  fullScreens: { NewSegment: NewSegmentScreen, RenameSegment: RenameSegmentScreen },
  settingsRows: { connections: [StravaRow] },
};
