import type { RouteTable } from '../../navigation/routeTable';
import { CalendarScreen } from './CalendarScreen';

export type CalendarTabParamList = {
  Calendar: undefined;
};

export const calendarTabRoutes: RouteTable<CalendarTabParamList> = { Calendar: { component: CalendarScreen } };
