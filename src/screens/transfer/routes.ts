import type { RouteTable } from '../../navigation/routeTable';
import { ImportExportScreen } from './ImportExportScreen';

export type TransferParamList = {
  ImportExport: undefined;
};

export const transferRoutes: RouteTable<TransferParamList> = {
  ImportExport: { component: ImportExportScreen },
};
