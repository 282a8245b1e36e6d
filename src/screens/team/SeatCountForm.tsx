import { PLAN_LIMITS, seatCountSchema } from '@daymark/domain';
import { FormikProvider, useFormik } from 'formik';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import { createValidator } from '../../components/form/createValidator';
import { useServerAction } from '../../store/hooks';
import { SeatCountField } from '../upgrade/SeatCountField';

interface SeatCountFormProps {
  seats: number;
  usedSeats: number;
  onSaved: () => void;
}

export function SeatCountForm({ seats, usedSeats, onSaved }: SeatCountFormProps) {
  const { runAction, isRunning, failure } = useServerAction(
    (api, body: { seats: number }) => api.PUT('/team/seats', { body }),
    { seats_in_use: 'More seats than that are in use. Remove a member or revoke an invitation first.' },
  );
  const formSchema = z.object({
    seatCount: z
      .string()
      .transform(Number)
      .pipe(seatCountSchema.min(usedSeats, `${usedSeats} seats are in use. Free some first.`)),
  });
  const form = useFormik({
    initialValues: { seatCount: String(seats) },
    validate: createValidator(formSchema),
    async onSubmit(values) {
      if ((await runAction({ seats: formSchema.parse(values).seatCount })).isSuccess) onSaved();
    },
  });

  return (
    <FormikProvider value={form}>
      <SeatCountField minCount={Math.max(PLAN_LIMITS.minTeamSeats, usedSeats)} />
      <FailureBanner failure={failure} onRetry={form.submitForm} />
      <Button label="Save" isLoading={isRunning} onPress={form.submitForm} />
    </FormikProvider>
  );
}
