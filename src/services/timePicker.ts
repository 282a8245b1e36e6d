import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** `HH:mm` */
  time: string;
  onChangeTime: (time: string) => void;
  accessibilityLabel: string;
}

/** A compact control that displays `time` and opens the system picker. */
export type TimePicker = ComponentType<TimePickerProps>;
