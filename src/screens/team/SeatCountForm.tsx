import { PLAN_LIMITS, seatCountSchema } from '@daymark/domain';
import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { createValidator } from '../../components/form/createValidator';
import { FormField } from '../../components/form/FormField';
import { IconButton } from '../../components/IconButton';
import { useServerAction } from '../../store/hooks';
import { FailureBanner } from '../../components/FailureBanner';

interface SeatCountFormProps {
  seats: number;
  usedSeats: number;
  onSaved: () => void;
}

export function SeatCountForm({ seats, usedSeats, onSaved }: SeatCountFormProps) {
  const minSeats = Math.max(PLAN_LIMITS.minTeamSeats, usedSeats);
  const { runAction, isRunning, failure } = useServerAction(
    (api, body: { seats: number }) => api.PUT('/team/seats', { body }),
    { seats_in_use: 'More seats than that are in use. Remove a member or revoke an invitation first.' },
  );
  const formSchema = z.object({
    seats: z
      .string()
      .transform(Number)
      .pipe(seatCountSchema.min(usedSeats, `${usedSeats} seats are in use. Free some first.`)),
  });
  const form = useFormik({
    initialValues: { seats: String(seats) },
    validate: createValidator(formSchema),
    async onSubmit(values) {
      if ((await runAction(formSchema.parse(values))).isSuccess) onSaved();
    },
  });

  const seatCount = Number(form.values.seats) || 0;
  const stepSeatCount = (step: number) =>
    void form.setFieldValue('seats', String(Math.max(minSeats, seatCount + step)));
  return (
    <FormikProvider value={form}>
      <FormField
        name="seats"
        label="Seats"
        hint={`At least ${minSeats}.`}
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
        trailing={
          <View style={styles.stepper}>
            <IconButton
              icon="remove"
              label="One seat fewer"
              isDisabled={seatCount <= minSeats}
              onPress={() => stepSeatCount(-1)}
            />
            <IconButton icon="add" label="One seat more" onPress={() => stepSeatCount(1)} />
          </View>
        }
      />
      <FailureBanner failure={failure} onRetry={form.submitForm} />
      <Button label="Save" isLoading={isRunning} onPress={form.submitForm} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
});
