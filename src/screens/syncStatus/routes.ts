import type { RouteTable } from '../../navigation/routeTable';

export type SyncStatusParamList = {
  RejectedChanges: undefined;
};

export const syncStatusRoutes: RouteTable<SyncStatusParamList> = {};
