import { deviceZoneConverter, type ZoneConverter } from '@daymark/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useWorkspace } from './useWorkspace';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopTicker: (() => void) | undefined;

/** Notifies `listeners` at the start of each minute, and on a change of app state, because timers pause. */
function startTicker(): () => void {
  const scheduleTick = () => setTimeout(notifyListeners, MINUTE_MS - (Date.now() % MINUTE_MS));
  let timer = scheduleTick();
  function notifyListeners() {
    clearTimeout(timer);
    timer = scheduleTick();
    for (const listener of listeners) listener();
  }
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function subscribeToMinutes(listener: () => void): () => void {
  if (listeners.size === 0) stopTicker = startTicker();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicker?.();
  };
}

function getMinuteStart(timeMs: number): string {
  return new Date(timeMs - (timeMs % MINUTE_MS)).toISOString();
}

/** The start of the current minute on the device's clock. */
export function useNow(): string {
  return useSyncExternalStore(subscribeToMinutes, () => getMinuteStart(Date.now()));
}

const zonesByUtcOffset = new Map<number, ZoneConverter>();

function getDeviceZone(): ZoneConverter {
  const utcOffsetMin = new Date().getTimezoneOffset();
  const zone = zonesByUtcOffset.get(utcOffsetMin) ?? { ...deviceZoneConverter };
  zonesByUtcOffset.set(utcOffsetMin, zone);
  return zone;
}

/** `deviceZoneConverter` with an identity that changes with the UTC offset, so that memoised results follow a traveller. */
export function useDeviceZone(): ZoneConverter {
  return useSyncExternalStore(subscribeToMinutes, getDeviceZone);
}

/** The current calendar date in the device's time zone. Also renders again when that zone changes. */
export function useToday(): string {
  const zone = useDeviceZone();
  return useSyncExternalStore(subscribeToMinutes, () => zone.toWallClock(new Date().toISOString()).date);
}

/**
 * The server's time, for plan rules, so that both sides agree. It advances each minute, and when a record arrives
 * that may have ended a plan within this minute.
 */
export function useServerNow(): string {
  const workspace = useWorkspace();
  function getSnapshot(): string {
    const now = workspace.getServerNow();
    const minuteStart = getMinuteStart(Date.parse(now));
    const { planChangedAt } = workspace.store.getState();
    return minuteStart < planChangedAt && planChangedAt <= now ? planChangedAt : minuteStart;
  }
  useSyncExternalStore(workspace.store.subscribe, getSnapshot);
  return useSyncExternalStore(subscribeToMinutes, getSnapshot);
}
