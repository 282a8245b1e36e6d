import type { RouteTable } from '../../navigation/routeTable';

export type TransferParamList = {
  ImportExport: undefined;
};

export const transferRoutes: RouteTable<TransferParamList> = {};
