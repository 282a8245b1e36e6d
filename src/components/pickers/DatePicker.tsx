import { Button } from '../Button';
import { MonthGrid } from './MonthGrid';

export interface DatePickerOptions {
  minDate?: string;
  canClear?: boolean;
}

interface DatePickerProps extends DatePickerOptions {
  date: string | null;
  onSelect: (date: string | null) => void;
}

export function DatePicker({ date, minDate, canClear, onSelect }: DatePickerProps) {
  return (
    <>
      <MonthGrid selectedDate={date} minDate={minDate} onSelect={onSelect} />
      {canClear && <Button label="No date" variant="secondary" onPress={() => onSelect(null)} />}
    </>
  );
}
