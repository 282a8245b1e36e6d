import type { RouteTable } from '../../navigation/routeTable';

export type WatchPairingParamList = {
  WatchPairing: undefined;
};

export const watchPairingRoutes: RouteTable<WatchPairingParamList> = {};
