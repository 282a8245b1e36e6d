import type { RouteTable } from '../../navigation/routeTable';

export type CalendarTabParamList = {
  Calendar: undefined;
};

export const calendarTabRoutes: RouteTable<CalendarTabParamList> = {};
