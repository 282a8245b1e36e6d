import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTheme } from '@react-navigation/native';
import { format, parse } from 'date-fns';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import type { TimePickerProps } from '../timePicker';
import { getDeviceLocale } from './locale';

/** No time zone changes its offset on this date, so every wall-clock time exists. */
const REFERENCE_DATE = new Date(2024, 0, 10);

export function SystemTimePicker({ time, onChangeTime, accessibilityLabel }: TimePickerProps) {
  const { dark, colors } = useTheme();
  const pickerProps = {
    mode: 'time',
    value: parse(time, 'HH:mm', REFERENCE_DATE),
    onValueChange: (_event: unknown, date: Date) => onChangeTime(format(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={dark ? 'dark' : 'light'}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  const is24Hour = getDeviceLocale().uses24HourClock;
  const timeText = format(pickerProps.value, is24Hour ? 'HH:mm' : 'h:mm a');
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={timeText}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
      style={({ pressed }) => [styles.button, { borderColor: colors.border }, pressed && styles.pressed]}
    >
      <Text style={[styles.time, { color: colors.text }]}>{timeText}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderWidth: 1, borderRadius: 12 },
  pressed: { opacity: 0.6 },
  time: { fontSize: 16, fontVariant: ['tabular-nums'] },
});
