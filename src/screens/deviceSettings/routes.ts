import type { RouteTable } from '../../navigation/routeTable';

export type DeviceSettingsParamList = {
  NotificationSettings: undefined;
};

export const deviceSettingsRoutes: RouteTable<DeviceSettingsParamList> = {};
