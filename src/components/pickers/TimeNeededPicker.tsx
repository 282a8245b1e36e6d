import { timeNeededSchema } from '@daymark/domain';
import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from '../Button';
import { FieldError } from '../form/FieldError';
import { FormField } from '../form/FormField';
import { TimeNeededChips } from './TimeNeededChips';

interface TimeNeededPickerProps {
  minutes: number | null;
  onSelect: (minutes: number | null) => void;
}

interface CustomValues {
  hours: string;
  minutes: string;
}

function sumMinutes({ hours, minutes }: CustomValues): number {
  return Number(hours) * 60 + Number(minutes);
}

export function TimeNeededPicker({ minutes, onSelect }: TimeNeededPickerProps) {
  const form = useFormik<CustomValues & { total?: undefined }>({
    initialValues: { hours: String(Math.floor((minutes ?? 0) / 60) || ''), minutes: String((minutes ?? 0) % 60 || '') },
    validate(values) {
      const message = timeNeededSchema.safeParse(sumMinutes(values)).error?.issues[0]?.message;
      return message === undefined ? {} : { total: message };
    },
    onSubmit: (values) => onSelect(sumMinutes(values)),
  });
  const fieldProps = { inputMode: 'numeric', maxLength: 4, placeholder: '0', style: styles.field } as const;

  return (
    <FormikProvider value={form}>
      <TimeNeededChips minutes={minutes} onChange={onSelect} />
      <View style={styles.fields}>
        <FormField name="hours" label="Hours" {...fieldProps} />
        <FormField name="minutes" label="Minutes" {...fieldProps} onSubmitEditing={() => form.handleSubmit()} />
      </View>
      <FieldError message={form.submitCount > 0 ? form.errors.total : undefined} />
      <Button label="Set time needed" onPress={form.handleSubmit} />
      {minutes !== null && <Button label="No estimate" variant="secondary" onPress={() => onSelect(null)} />}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
