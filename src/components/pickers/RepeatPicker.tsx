import { LIMITS } from '@daymark/domain';
import { useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../format';
import { formatTimeZone, REPEAT_UNITS } from '../../format/repeats';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FieldError } from '../form/FieldError';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';
import { SettingsRow } from '../SettingsRow';
import { Text } from '../Text';
import { ChoiceControl } from './ChoiceControl';
import {
  createRepeatFormValues,
  createRepeatSelection,
  getSeriesDate,
  hasWeekdayChoice,
  type RepeatFormValues,
  type RepeatSubject,
  validateRepeatForm,
} from './repeatForm';
import { RepeatSummary } from './RepeatSummary';
import { WeekdayPicker } from './WeekdayPicker';

interface RepeatPickerProps {
  task: RepeatSubject;
  pickUntilDate: (until: string | null, minDate: string) => Promise<string | null | undefined>;
  onSelect: (selection: RepeatSubject) => void;
}

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
] as const;

const MODE_OPTIONS = [
  { value: 'schedule', label: 'From the deadline' },
  { value: 'completion', label: 'From completion' },
] as const;

export function RepeatPicker({ task, pickUntilDate, onSelect }: RepeatPickerProps) {
  const today = useToday();
  const deviceTimeZone = useServices().getLocale().timeZone;
  const { values, setValues, handleSubmit } = useFormik({
    initialValues: createRepeatFormValues(task, today, deviceTimeZone),
    validate: (candidate) => validateRepeatForm(candidate, task, today),
    onSubmit: (submitted) => onSelect(createRepeatSelection(submitted, task, today)),
  });
  // Formik validates asynchronously, and the preview must never step an invalid rule.
  const errors = validateRepeatForm(values, task, today);
  const selection = createRepeatSelection(values, task, today);
  const updateValues = (patch: Partial<RepeatFormValues>) => void setValues((current) => ({ ...current, ...patch }));

  function stepInterval(step: number) {
    const interval = (Math.round(Number(values.interval)) || 0) + step;
    updateValues({ interval: String(Math.min(LIMITS.repeatInterval, Math.max(1, interval))) });
  }

  async function editUntil() {
    const until = await pickUntilDate(values.until, getSeriesDate(selection, today));
    if (until !== undefined) updateValues({ until });
  }

  return (
    <>
      <ChoiceControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={values.freq}
        onChange={(freq) => updateValues({ freq })}
      />
      <View style={styles.intervalRow}>
        <Text variant="rowRegular">Every</Text>
        <TextField
          label="Interval"
          isLabelHidden
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={values.interval}
          isInvalid={errors.interval !== undefined}
          onChangeText={(interval) => updateValues({ interval })}
          style={styles.intervalField}
        />
        <Text variant="rowRegular" style={styles.unit}>
          {REPEAT_UNITS[values.freq] + (values.interval === '1' ? '' : 's')}
        </Text>
        <IconButton icon="remove" label="Shorter interval" variant="tinted" onPress={() => stepInterval(-1)} />
        <IconButton icon="add" label="Longer interval" variant="tinted" onPress={() => stepInterval(1)} />
      </View>
      <FieldError message={errors.interval} />
      {hasWeekdayChoice(values) && (
        <WeekdayPicker weekdays={values.weekdays} onChange={(weekdays) => updateValues({ weekdays })} />
      )}
      <FieldError message={errors.weekdays?.toString()} />
      <ChoiceControl
        label="Count the next date"
        options={MODE_OPTIONS}
        value={values.recurrenceMode}
        onChange={(recurrenceMode) => updateValues({ recurrenceMode })}
      />
      <SettingsRow
        label="Until"
        icon="flag-outline"
        inset={0}
        value={values.until === null ? undefined : formatDate(values.until, 'shortWithYear')}
        placeholder="No end"
        onPress={() => void editUntil()}
      />
      <FieldError message={errors.until} />
      {values.timeZone !== deviceTimeZone && (
        <Banner
          isInline
          icon="globe-outline"
          message={`Repeats on ${formatTimeZone(values.timeZone)} time.`}
          action={{
            label: `Use ${formatTimeZone(deviceTimeZone)} time`,
            onPress: () => updateValues({ timeZone: deviceTimeZone }),
          }}
        />
      )}
      {Object.keys(errors).length === 0 && <RepeatSummary {...selection} />}
      <Button label="Done" onPress={handleSubmit} />
      {task.repeat !== null && (
        <Button
          label="Stop repeating"
          variant="secondary"
          onPress={() => onSelect({ deadline: task.deadline, repeat: null })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intervalRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  intervalField: { width: 68 },
  unit: { flexGrow: 1 },
});
