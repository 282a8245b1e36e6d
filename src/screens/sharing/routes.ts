import type { RouteTable } from '../../navigation/routeTable';

export type SharingParamList = {
  Invitation: { code?: string } | undefined;
};

export const sharingRoutes: RouteTable<SharingParamList> = {};
