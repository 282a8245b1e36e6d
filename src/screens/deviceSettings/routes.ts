import type { RouteTable } from '../../navigation/routeTable';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type DeviceSettingsParamList = {
  NotificationSettings: undefined;
};

export const deviceSettingsRoutes: RouteTable<DeviceSettingsParamList> = {
  NotificationSettings: { component: NotificationSettingsScreen },
};
