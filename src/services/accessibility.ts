import type { HostInstance } from 'react-native';

export interface Accessibility {
  /** Moves the screen reader's focus. Does nothing while no screen reader runs. */
  focusElement(element: HostInstance): void;
  /** How long a control that disappears by itself must stay. At least `defaultTimeoutMs`. */
  getActionTimeoutMs(defaultTimeoutMs: number): Promise<number>;
}
