import { PLAN_LIMITS } from '@daymark/domain';
import { useField } from 'formik';

import { FormField } from '../../components/form/FormField';
import { IconButton } from '../../components/IconButton';

export function SeatCountField({ minCount }: { minCount: number }) {
  const [{ value }, , { setValue }] = useField<string>('seatCount');

  function stepCount(step: number): void {
    const count = Math.trunc(Number(value)) || 0;
    void setValue(String(Math.min(PLAN_LIMITS.maxTeamSeats, Math.max(minCount, count + step))));
  }

  return (
    <FormField
      name="seatCount"
      label="Seats"
      hint="Including your own."
      inputMode="numeric"
      maxLength={5}
      returnKeyType="done"
      trailing={
        <>
          <IconButton icon="remove" label="Remove a seat" onPress={() => stepCount(-1)} />
          <IconButton icon="add" label="Add a seat" onPress={() => stepCount(1)} />
        </>
      }
    />
  );
}
