import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/services/timePicker';

export function TextTimePicker({ time, onChangeTime, accessibilityLabel }: TimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={time} onChangeText={onChangeTime} />;
}
