import type { RouteTable } from '../../navigation/routeTable';
import { ReportsScreen } from './ReportsScreen';

export type ReportParamList = {
  Reports: undefined;
};

export const reportRoutes: RouteTable<ReportParamList> = {
  Reports: { component: ReportsScreen },
};
