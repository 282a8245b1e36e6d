import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

/** `current` is `null` once the control has unmounted. */
export type ControlRef = RefObject<HostInstance | null>;

// React Native cannot tell which element has the screen reader's focus. It is the one that the user activated last.
let activatedControl: ControlRef | undefined;

export function getActivatedControl(): ControlRef | undefined {
  return activatedControl;
}

export function setActivatedControl(control: ControlRef | undefined): void {
  activatedControl = control;
}
