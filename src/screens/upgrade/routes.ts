import type { RouteTable } from '../../navigation/routeTable';

export type UpgradeParamList = {
  Upgrade: { reason?: 'project_limit' | 'storage' | 'sharing' | 'team' } | undefined;
  ChooseProjects: undefined;
};

export const upgradeRoutes: RouteTable<UpgradeParamList> = {};
