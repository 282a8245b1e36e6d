import type { RouteTable } from '../../navigation/routeTable';

export type AssignedParamList = {
  Assigned: undefined;
  WaitingFor: undefined;
};

export const assignedRoutes: RouteTable<AssignedParamList> = {};
