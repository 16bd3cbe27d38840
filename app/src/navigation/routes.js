import { ActivitiesScreen } from '../screens/Activities/ActivitiesScreen.jsx';
import { ActivityDetailScreen } from '../screens/ActivityDetail/ActivityDetailScreen.jsx';
import { ActivityEditScreen } from '../screens/ActivityEdit/ActivityEditScreen.jsx';
import { ManualEntryScreen } from '../screens/ActivityEdit/ManualEntryScreen.jsx';
import { AnalyzeScreen } from '../screens/Analyze/AnalyzeScreen.jsx';
import { DeleteDataScreen } from '../screens/Backup/DeleteDataScreen.jsx';
import { ExportDataScreen } from '../screens/Backup/ExportDataScreen.jsx';
import { RestoreScreen } from '../screens/Backup/RestoreScreen.jsx';
import { CompareScreen } from '../screens/Compare/CompareScreen.jsx';
import { EquipmentDetailScreen } from '../screens/Equipment/detail/EquipmentDetailScreen.jsx';
import { EquipmentScreen } from '../screens/Equipment/EquipmentScreen.jsx';
import { EquipmentFormScreen } from '../screens/Equipment/forms/EquipmentFormScreen.jsx';
import { EventScreen } from '../screens/Equipment/forms/EventScreen.jsx';
import { MoveScreen } from '../screens/Equipment/forms/MoveScreen.jsx';
import { ReminderScreen } from '../screens/Equipment/forms/ReminderScreen.jsx';
import { ReplaceScreen } from '../screens/Equipment/forms/ReplaceScreen.jsx';
import { SwapScreen } from '../screens/Equipment/forms/SwapScreen.jsx';
import { RulesScreen } from '../screens/Equipment/rules/RulesScreen.jsx';
import { HealthImportScreen } from '../screens/HealthImport/HealthImportScreen.jsx';
import { HistoryScreen } from '../screens/History/HistoryScreen.jsx';
import { ImportScreen } from '../screens/Import/ImportScreen.jsx';
import { MultisportEditScreen } from '../screens/Multisport/MultisportEditScreen.jsx';
import { MultisportScreen } from '../screens/Multisport/MultisportScreen.jsx';
import { NeedsAttentionScreen } from '../screens/NeedsAttention/NeedsAttentionScreen.jsx';
import { PastImportsScreen } from '../screens/PastImports/PastImportsScreen.jsx';
import { PerformanceScreen } from '../screens/Performance/PerformanceScreen.jsx';
import { PaywallScreen, withProGate } from '../screens/Pro/paywall/Paywall.jsx';
import { ProHubScreen } from '../screens/Pro/ProHubScreen.jsx';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen.jsx';
import { RecordingOptionsScreen } from '../screens/Record/options/RecordingOptionsScreen.jsx';
import { RecordScreen } from '../screens/Record/RecordScreen.jsx';
import { SensorsScreen } from '../screens/Record/sensors/SensorsScreen.jsx';
import { WheelSizeScreen } from '../screens/Record/sensors/WheelSizeScreen.jsx';
import { RepairScreen } from '../screens/Repair/RepairScreen.jsx';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen.jsx';
import { SameRouteScreen } from '../screens/SameRoute/SameRouteScreen.jsx';
import { RenameRouteScreen } from '../screens/Routes/RenameRouteScreen.jsx';
import { RouteDetailScreen } from '../screens/Routes/RouteDetailScreen.jsx';
import { RoutesScreen } from '../screens/Routes/RoutesScreen.jsx';
import { NewSegmentScreen } from '../screens/Segments/forms/NewSegmentScreen.jsx';
import { EditSegmentScreen } from '../screens/Segments/forms/EditSegmentScreen.jsx';
import { SegmentDetailScreen } from '../screens/Segments/SegmentDetailScreen.jsx';
import { SegmentsScreen } from '../screens/Segments/SegmentsScreen.jsx';
import { AboutScreen } from '../screens/Settings/AboutScreen.jsx';
import { AthleteProfileScreen } from '../screens/Settings/AthleteProfileScreen.jsx';
import { ProfileEntryScreen } from '../screens/Settings/history/ProfileEntryScreen.jsx';
import { ProfileHistoryScreen } from '../screens/Settings/history/ProfileHistoryScreen.jsx';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.jsx';
import { ZoneEditorScreen } from '../screens/Settings/zones/ZoneEditorScreen.jsx';
import { ZonesScreen } from '../screens/Settings/zones/ZonesScreen.jsx';
import { SourcesScreen } from '../screens/Sources/SourcesScreen.jsx';
import { StreetMapsScreen } from '../screens/StreetMaps/StreetMapsScreen.jsx';
import { PairDesktopScreen } from '../screens/Sync/PairDesktopScreen.jsx';
import { SyncScreen } from '../screens/Sync/SyncScreen.jsx';
import { WatchScreen } from '../screens/Watch/WatchScreen.jsx';
import { WorkoutEditorScreen } from '../screens/Workouts/editor/WorkoutEditorScreen.jsx';
import { WorkoutsScreen } from '../screens/Workouts/WorkoutsScreen.jsx';

/** The first screen of each tab, by tab name. */
export const TAB_SCREENS = {
  Activities: ActivitiesScreen,
  Record: RecordScreen,
  Analyze: AnalyzeScreen,
  Pro: withProGate(ProHubScreen, { hasBackButton: false }),
  Settings: SettingsScreen,
};

/** Screens that keep the tab bar, by route name. */
export const STACK_SCREENS = {
  About: AboutScreen,
  ActivityDetail: ActivityDetailScreen,
  Compare: CompareScreen,
  Equipment: withProGate(EquipmentScreen),
  EquipmentDetail: withProGate(EquipmentDetailScreen),
  History: withProGate(HistoryScreen),
  Multisport: MultisportScreen,
  NeedsAttention: NeedsAttentionScreen,
  PastImports: PastImportsScreen,
  Performance: withProGate(PerformanceScreen),
  ProfileHistory: ProfileHistoryScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  RecordingOptions: RecordingOptionsScreen,
  SameRoute: withProGate(SameRouteScreen),
  RouteDetail: RouteDetailScreen,
  Routes: RoutesScreen,
  SegmentDetail: withProGate(SegmentDetailScreen),
  Segments: withProGate(SegmentsScreen),
  Sensors: SensorsScreen,
  Sources: SourcesScreen,
  StreetMaps: StreetMapsScreen,
  Sync: SyncScreen,
  Workouts: WorkoutsScreen,
  Zones: ZonesScreen,
};

/** Screens that cover the tab bar, by route name. */
export const FULL_SCREENS = {
  ActivityEdit: ActivityEditScreen,
  AthleteProfile: AthleteProfileScreen,
  DeleteData: DeleteDataScreen,
  EditSegment: EditSegmentScreen,
  EquipmentEvent: EventScreen,
  EquipmentForm: EquipmentFormScreen,
  EquipmentMove: MoveScreen,
  EquipmentReminder: ReminderScreen,
  EquipmentReplace: ReplaceScreen,
  EquipmentRules: RulesScreen,
  EquipmentSwap: SwapScreen,
  ExportData: ExportDataScreen,
  HealthImport: HealthImportScreen,
  Import: ImportScreen,
  ManualEntry: ManualEntryScreen,
  MultisportEdit: MultisportEditScreen,
  NewSegment: NewSegmentScreen,
  PairDesktop: PairDesktopScreen,
  Paywall: PaywallScreen,
  RenameRoute: RenameRouteScreen,
  ProfileEntry: ProfileEntryScreen,
  Repair: RepairScreen,
  Recovery: RecoveryScreen,
  Restore: RestoreScreen,
  Watch: WatchScreen,
  WorkoutEditor: WorkoutEditorScreen,
  WheelSize: WheelSizeScreen,
  ZoneEditor: ZoneEditorScreen,
};
