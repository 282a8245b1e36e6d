import { draftEdit } from '@daymark/domain';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Switch } from '../../components/Switch';
import { useCommit } from '../../hooks/useCommit';
import { useServices } from '../../services/ServicesContext';
import { useUser } from '../../store/hooks';
import { SNOOZE_MIN } from '../../store/reminders/ReminderScheduler';
import { NotificationsBanner } from './NotificationsBanner';
import { PERMISSION_LABELS } from './NotificationsRow';
import { useDeviceRuntime } from '../../hooks/useDeviceRuntime';

const PREFERENCES = [
  {
    field: 'isDefaultReminderEnabled',
    icon: 'alarm-outline',
    label: 'Remind me at deadlines',
    description: 'A task gets a reminder when you give its deadline a time.',
  },
  {
    field: 'isAssignmentMailEnabled',
    icon: 'mail-outline',
    label: 'E-mail me assignments',
    description: 'When someone assigns a task to you.',
  },
] as const;

export function NotificationSettingsScreen() {
  const { openSystemSettings } = useServices();
  const { reminders } = useDeviceRuntime();
  const permission = useStore(reminders.store, (state) => state.permission);
  const user = useUser();
  const commit = useCommit();

  return (
    <Screen title="Notifications" subtitle="Reminders, assignments and comments">
      <NotificationsBanner isDismissible={false} />
      <Card header={{ title: 'On this phone', color: 'teal' }} hasSeparators>
        <SettingsRow
          icon="notifications-outline"
          label={permission === 'undetermined' ? 'Allow notifications' : 'Notifications'}
          value={permission && permission !== 'undetermined' ? PERMISSION_LABELS[permission] : undefined}
          onPress={() => void (permission === 'undetermined' ? reminders.requestPermission() : openSystemSettings())}
        />
        <SettingsRow
          icon="checkmark-done-outline"
          label="Done and Snooze"
          description={`Complete a task from its reminder, or snooze it for ${SNOOZE_MIN} minutes.`}
        />
      </Card>
      {user ? (
        <Card header={{ title: 'On all your devices', color: 'blue' }} hasSeparators>
          {PREFERENCES.map(({ field, ...row }) => (
            <SettingsRow
              key={field}
              {...row}
              trailing={
                <Switch
                  label={row.label}
                  value={user[field]}
                  onValueChange={(value) => commit([draftEdit('user', user.id, { [field]: value })])}
                />
              }
            />
          ))}
        </Card>
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}
