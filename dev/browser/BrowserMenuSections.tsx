import { SettingSection } from '../menu/DevMenuSection';
import type { DevSettingsStore } from '../settings';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;
const PERMISSIONS = [
  { name: 'notificationPermission', title: 'Notification permission' },
  { name: 'calendarPermission', title: 'Calendar permission' },
  { name: 'microphonePermission', title: 'Microphone permission' },
  { name: 'cameraPermission', title: 'Camera permission' },
] as const;

/** The switches that a phone has in its system settings. */
export function BrowserMenuSections({ settings }: { settings: DevSettingsStore }) {
  return (
    <>
      <SettingSection settings={settings} name="isOnline" title="Online" values={[true, false]} />
      {PERMISSIONS.map(({ name, title }) => (
        <SettingSection key={name} settings={settings} name={name} title={title} values={PERMISSION_STATUSES} />
      ))}
      <SettingSection
        settings={settings}
        name="dictationOutcome"
        title="Dictation"
        values={['transcribe', 'listen', 'no_speech', 'unavailable']}
      />
      <SettingSection settings={settings} name="textScale" title="Text scale, after a reload" values={[1, 1.3, 1.6]} />
    </>
  );
}
