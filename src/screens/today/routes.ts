import { type RouteTable, SLIDE_UP_OPTIONS } from '../../navigation/routeTable';
import { FitMyDayScreen } from './FitMyDayScreen';

export type TodayParamList = {
  FitMyDay: undefined;
};

export const todayRoutes: RouteTable<TodayParamList> = {
  FitMyDay: { component: FitMyDayScreen, options: SLIDE_UP_OPTIONS },
};
