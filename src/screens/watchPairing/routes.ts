import type { RouteTable } from '../../navigation/routeTable';
import { WatchPairingScreen } from './WatchPairingScreen';

export type WatchPairingParamList = {
  WatchPairing: undefined;
};

export const watchPairingRoutes: RouteTable<WatchPairingParamList> = {
  WatchPairing: { component: WatchPairingScreen },
};
