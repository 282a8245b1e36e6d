import type { RouteTable } from '../../navigation/routeTable';

export type TodayParamList = {
  FitMyDay: undefined;
};

export const todayRoutes: RouteTable<TodayParamList> = {};
