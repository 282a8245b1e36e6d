import type { RouteTable } from '../../navigation/routeTable';
import { AssignedScreen } from './AssignedScreen';
import { WaitingForScreen } from './WaitingForScreen';

export type AssignedParamList = {
  Assigned: undefined;
  WaitingFor: undefined;
};

export const assignedRoutes: RouteTable<AssignedParamList> = {
  Assigned: { component: AssignedScreen },
  WaitingFor: { component: WaitingForScreen },
};
