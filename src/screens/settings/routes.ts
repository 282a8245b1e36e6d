import type { RouteTable } from '../../navigation/routeTable';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {};
