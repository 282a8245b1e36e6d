import type { RouteTable } from '../../navigation/routeTable';

export type TeamParamList = {
  Team: undefined;
};

export const teamRoutes: RouteTable<TeamParamList> = {};
