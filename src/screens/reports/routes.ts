import type { RouteTable } from '../../navigation/routeTable';

export type ReportParamList = {
  Reports: undefined;
};

export const reportRoutes: RouteTable<ReportParamList> = {};
