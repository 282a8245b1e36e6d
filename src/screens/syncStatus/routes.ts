import type { RouteTable } from '../../navigation/routeTable';
import { RejectedChangesScreen } from './RejectedChangesScreen';

export type SyncStatusParamList = {
  RejectedChanges: undefined;
};

export const syncStatusRoutes: RouteTable<SyncStatusParamList> = {
  RejectedChanges: { component: RejectedChangesScreen },
};
