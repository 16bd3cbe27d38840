import { CalendarView } from './calendar/CalendarView.jsx';
import { HeatMapView } from './map/HeatMapView.jsx';
import { TotalsView } from './totals/TotalsView.jsx';

/** The views other than the list, by type. Each takes the list's `summary` and fills its parent. */
export const OTHER_VIEWS = { calendar: CalendarView, totals: TotalsView, map: HeatMapView };
