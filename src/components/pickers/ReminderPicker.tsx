import { deviceZoneConverter, type Task, type WallClock } from '@daymark/domain';
import { useState } from 'react';

import { formatDeadline } from '../../format';
import { useServices } from '../../services/ServicesContext';
import { useNow, useToday } from '../../store/hooks';
import { Button } from '../Button';
import { FieldError } from '../form/FieldError';
import { SettingsRow } from '../SettingsRow';
import { suggestTime } from './DeadlinePicker';
import { MonthGrid } from './MonthGrid';
import { type Option, OptionList } from './OptionList';
import { listReminderPresets } from './reminderPresets';

interface ReminderPickerProps {
  task: Pick<Task, 'deadline' | 'reminderAt' | 'repeat'>;
  onSelect: (reminderAt: string | null) => void;
}

function CustomReminderForm({ task, onSelect }: ReminderPickerProps) {
  const { TimePicker } = useServices();
  const now = useNow();
  const today = useToday();
  const [wallClock, setWallClock] = useState<WallClock>(
    task.reminderAt !== null && task.reminderAt > now
      ? deviceZoneConverter.toWallClock(task.reminderAt)
      : { date: today, time: suggestTime(today, now) },
  );
  const reminderAt = deviceZoneConverter.toInstant(wallClock);
  const hasPassed = reminderAt <= now;

  return (
    <>
      <MonthGrid
        selectedDate={wallClock.date}
        minDate={today}
        onSelect={(date) => setWallClock({ ...wallClock, date })}
      />
      <SettingsRow
        icon="time-outline"
        label="Time"
        inset={0}
        trailing={
          <TimePicker
            time={wallClock.time}
            onChangeTime={(time) => setWallClock({ ...wallClock, time })}
            accessibilityLabel="Reminder time"
          />
        }
      />
      <FieldError message={hasPassed ? 'That time has passed. Choose a later one.' : undefined} />
      <Button label="Set reminder" isDisabled={hasPassed} onPress={() => onSelect(reminderAt)} />
    </>
  );
}

export function ReminderPicker({ task, onSelect }: ReminderPickerProps) {
  const now = useNow();
  const today = useToday();
  const [isCustomFormOpen, setIsCustomFormOpen] = useState(false);
  if (isCustomFormOpen) return <CustomReminderForm task={task} onSelect={onSelect} />;

  const presets = listReminderPresets(task, now);
  const customReminderAt = presets.some((preset) => preset.reminderAt === task.reminderAt) ? null : task.reminderAt;
  const options: Option[] = [
    { id: 'none', label: 'No reminder', isSelected: task.reminderAt === null, onPress: () => onSelect(null) },
    ...presets.map(({ label, reminderAt }) => ({
      id: label,
      label,
      placeholder: formatDeadline(reminderAt, today),
      isSelected: reminderAt === task.reminderAt,
      onPress: () => onSelect(reminderAt),
    })),
    {
      id: 'custom',
      label: 'Choose a time',
      value: customReminderAt === null ? undefined : formatDeadline(customReminderAt, today),
      onPress: () => setIsCustomFormOpen(true),
    },
  ];
  return <OptionList options={options} />;
}
