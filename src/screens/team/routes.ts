import type { RouteTable } from '../../navigation/routeTable';
import { SupportScreen } from './SupportScreen';
import { TeamScreen } from './TeamScreen';

export type TeamParamList = {
  Team: undefined;
  TeamSupport: undefined;
};

export const teamRoutes: RouteTable<TeamParamList> = {
  Team: { component: TeamScreen },
  TeamSupport: { component: SupportScreen },
};
