import { AnalyzeScreen } from '../../screens/Analyze/AnalyzeScreen.jsx';
import { CompareScreen } from '../../screens/Compare/CompareScreen.jsx';
import { HistoryScreen } from '../../screens/History/HistoryScreen.jsx';
import { PerformanceScreen } from '../../screens/Performance/PerformanceScreen.jsx';
import { withProGate } from '../../screens/Pro/withProGate.jsx';

export const analysisRoutes = {
  tabScreens: { Analyze: AnalyzeScreen },
  stackScreens: {
    Compare: CompareScreen,
    History: withProGate(HistoryScreen),
    Performance: withProGate(PerformanceScreen),
  },
};
