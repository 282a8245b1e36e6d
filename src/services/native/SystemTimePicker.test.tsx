import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemTimePicker } from './SystemTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('./locale', () => ({ getDeviceLocale: () => ({ uses24HourClock: true }) }));

/** Returns the options that the system picker receives. */
function openPicker(onChangeTime = jest.fn()) {
  render(
    <ThemeProvider value={DefaultTheme}>
      <SystemTimePicker time="09:05" onChangeTime={onChangeTime} accessibilityLabel="Time" />
    </ThemeProvider>,
  );
  if (Platform.OS === 'ios') return screen.getByLabelText('Time').props;
  fireEvent.press(screen.getByLabelText('Time'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('opens on the current time', () => {
  expect(openPicker().value.toTimeString()).toMatch(/^09:05/);
});

it('reports the chosen time as HH:mm', () => {
  const onChangeTime = jest.fn();

  openPicker(onChangeTime).onValueChange({}, new Date(2027, 0, 11, 15, 30));

  expect(onChangeTime).toHaveBeenCalledWith('15:30');
});
