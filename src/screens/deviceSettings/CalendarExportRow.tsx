import { useStore } from 'zustand';

import { useOverlay } from '../../components/overlay/useOverlay';
import { SettingsRow } from '../../components/SettingsRow';
import { Switch } from '../../components/Switch';
import { useServices } from '../../services/ServicesContext';
import { useAsyncAction } from '../../store/hooks';
import { useDeviceRuntime } from '../../hooks/useDeviceRuntime';

const LABEL = 'Export to calendar';

export function CalendarExportRow() {
  const { openSystemSettings } = useServices();
  const { confirm, showToast } = useOverlay();
  const { calendarExport } = useDeviceRuntime();
  const { isEnabled, permission, hasFailed, isReplaced } = useStore(calendarExport.store);
  const enabling = useAsyncAction(() => calendarExport.enableExport());

  async function enableExport() {
    const result = await enabling.runAction();
    if (!result.isSuccess) return showToast(result.failure.message);
    if (result.data === 'granted') return showToast('Your deadlines now appear in a calendar named Daymark.');

    const shouldOpenSettings = await confirm({
      title: 'Calendar access is off',
      message:
        'Daymark needs permission to add your deadlines to a calendar of its own. Allow calendar access in your phone’s settings, then switch export on again.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await openSystemSettings();
  }

  function getDescription() {
    if (permission === 'denied') return 'Calendar access is not allowed';
    if (isEnabled && isReplaced) return 'Another device updates this calendar. Switch off and on to use this one.';
    return isEnabled && hasFailed ? 'Couldn’t update your calendar. Daymark will try again.' : undefined;
  }

  return (
    <SettingsRow
      icon="calendar-clear-outline"
      label={LABEL}
      description={getDescription()}
      trailing={
        <Switch
          label={LABEL}
          value={isEnabled || enabling.isRunning}
          onValueChange={(value) => (value ? void enableExport() : calendarExport.disableExport())}
        />
      }
    />
  );
}
