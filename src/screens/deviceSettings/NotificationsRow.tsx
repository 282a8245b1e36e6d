import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { SettingsRow } from '../../components/SettingsRow';
import type { PermissionStatus } from '../../services/permission';
import { useDeviceRuntime } from '../../hooks/useDeviceRuntime';

export const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  granted: 'Allowed',
  denied: 'Off',
  undetermined: 'Not set up',
};

export function NotificationsRow() {
  const navigation = useNavigation();
  const permission = useStore(useDeviceRuntime().reminders.store, (state) => state.permission);
  return (
    <SettingsRow
      icon="notifications-outline"
      label="Notifications"
      value={permission && PERMISSION_LABELS[permission]}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
