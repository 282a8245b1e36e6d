import { deviceZoneConverter, getDeadlineDate, isTimedDeadline } from '@daymark/domain';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useNow, useToday } from '../../store/hooks';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { SettingsRow } from '../SettingsRow';
import { DateShortcuts } from './DateShortcuts';
import { MonthGrid } from './MonthGrid';
import { MORNING_TIME } from './reminderPresets';

interface DeadlinePickerProps {
  deadline: string | null;
  onSelect: (deadline: string | null) => void;
}

/** The next full hour today, or the morning of another day. */
export function suggestTime(date: string, now: string): string {
  const clock = deviceZoneConverter.toWallClock(now);
  if (date !== clock.date) return MORNING_TIME;
  const nextHour = Number(clock.time.slice(0, 2)) + 1;
  return nextHour > 23 ? '23:59' : `${String(nextHour).padStart(2, '0')}:00`;
}

/** A shortcut applies at once. A day in the grid waits for Done, so that a time can be added. */
export function DeadlinePicker({ deadline, onSelect }: DeadlinePickerProps) {
  const { TimePicker } = useServices();
  const today = useToday();
  const now = useNow();
  const [date, setDate] = useState(deadline === null ? today : getDeadlineDate(deadline, deviceZoneConverter));
  const [time, setTime] = useState(
    deadline !== null && isTimedDeadline(deadline) ? deviceZoneConverter.toWallClock(deadline).time : null,
  );

  function submitDate(selectedDate: string | null) {
    onSelect(selectedDate && time ? deviceZoneConverter.toInstant({ date: selectedDate, time }) : selectedDate);
  }

  return (
    <>
      <DateShortcuts onSelect={submitDate} />
      <MonthGrid selectedDate={date} onSelect={setDate} />
      <SettingsRow
        icon="time-outline"
        label="Time"
        inset={0}
        trailing={
          time === null ? (
            <Button label="Add a time" variant="link" size="small" onPress={() => setTime(suggestTime(date, now))} />
          ) : (
            <>
              <TimePicker time={time} onChangeTime={setTime} accessibilityLabel="Deadline time" />
              <IconButton icon="close-circle" label="Remove time" color="textTertiary" onPress={() => setTime(null)} />
            </>
          )
        }
      />
      <Button label="Done" onPress={() => submitDate(date)} />
    </>
  );
}
