import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useDeviceRuntime } from '../hooks/useDeviceRuntime';
import { useDowngradePrompt } from '../screens/upgrade/useDowngradePrompt';
import { useLinkNavigation } from './useLinkNavigation';

/** The prompts, and the part of `DeviceRuntime`, that need a visible app. Mounted once, while a user is signed in. */
export function SignedInEffects() {
  const runtime = useDeviceRuntime();
  const needsNotificationPermission = useStore(
    runtime.reminders.store,
    ({ permission, hasUpcomingReminder }) => permission === 'undetermined' && hasUpcomingReminder,
  );

  useLinkNavigation();
  useDowngradePrompt();

  useEffect(() => {
    if (needsNotificationPermission) void runtime.reminders.requestPermission();
  }, [needsNotificationPermission, runtime]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void runtime.refreshDevice();
    });
    return () => subscription.remove();
  }, [runtime]);

  return null;
}
