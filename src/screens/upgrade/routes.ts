import { type RouteTable, SLIDE_UP_OPTIONS } from '../../navigation/routeTable';
import { ChooseProjectsScreen } from './ChooseProjectsScreen';
import type { UpgradeReason } from './planText';
import { UpgradeScreen } from './UpgradeScreen';

export type UpgradeParamList = {
  Upgrade: { reason?: UpgradeReason } | undefined;
  ChooseProjects: undefined;
};

export const upgradeRoutes: RouteTable<UpgradeParamList> = {
  Upgrade: { component: UpgradeScreen, options: SLIDE_UP_OPTIONS },
  ChooseProjects: { component: ChooseProjectsScreen, options: SLIDE_UP_OPTIONS },
};
