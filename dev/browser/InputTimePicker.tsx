import { useColorScheme } from 'react-native';

import type { TimePickerProps } from '../../src/services/timePicker';

export function InputTimePicker({ time, onChangeTime, accessibilityLabel }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={time}
      onChange={({ target }) => target.value && onChangeTime(target.value)}
      style={{
        colorScheme: useColorScheme() === 'dark' ? 'dark' : 'light',
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        background: 'rgba(120, 135, 140, 0.14)',
        font: '16px Inter_500Medium, system-ui',
      }}
    />
  );
}
