import type { RouteTable } from '../../navigation/routeTable';

export type LogbookParamList = {
  Logbook: undefined;
  RecentlyDeleted: undefined;
};

export const logbookRoutes: RouteTable<LogbookParamList> = {};
