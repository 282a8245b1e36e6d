import { useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useServices } from '../../services/ServicesContext';
import { useDeviceRuntime } from '../../hooks/useDeviceRuntime';

/** Says why reminders will not arrive, or not on time. A dismissal lasts until the next launch. */
export function NotificationsBanner({ isDismissible = true }: { isDismissible?: boolean }) {
  const { notifications, openSystemSettings } = useServices();
  const { permission, canScheduleExactly, hasUpcomingReminder } = useStore(useDeviceRuntime().reminders.store);
  const [isDismissed, setIsDismissed] = useState(false);
  const onDismiss = isDismissible ? () => setIsDismissed(true) : undefined;

  if (isDismissed) return null;
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        message="Reminders can’t reach you on this phone."
        action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
        onDismiss={onDismiss}
      />
    );
  }
  if (permission === 'granted' && canScheduleExactly === false && hasUpcomingReminder) {
    return (
      <Banner
        tone="warning"
        icon="alarm-outline"
        title="Reminders may arrive late"
        message="Allow alarms so that they come on the minute."
        action={{ label: 'Allow', onPress: () => void notifications.openExactAlarmSettings() }}
        onDismiss={onDismiss}
      />
    );
  }
  return null;
}
