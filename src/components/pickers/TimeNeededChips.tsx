import { formatDuration, formatLongDuration } from '../../format';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

interface TimeNeededChipsProps {
  minutes: number | null;
  /** Receives `null` when the selected chip is pressed again. */
  onChange: (minutes: number | null) => void;
  /** Adds a "Custom" chip. */
  onPressCustom?: () => void;
  isScrollable?: boolean;
  isDisabled?: boolean;
  inset?: number;
}

const PRESET_MINUTES = [5, 15, 30, 60, 120, 240, 480];

export function TimeNeededChips(props: TimeNeededChipsProps) {
  const { minutes, onChange, onPressCustom, isScrollable, isDisabled, inset } = props;
  const options = [...new Set([...PRESET_MINUTES, minutes ?? []].flat())].sort((first, second) => first - second);
  return (
    <ChipRow isScrollable={isScrollable} inset={inset}>
      {options.map((option) => (
        <Chip
          key={option}
          label={formatDuration(option)}
          aria-label={formatLongDuration(option)}
          isSelected={option === minutes}
          isDisabled={isDisabled}
          onPress={() => onChange(option === minutes ? null : option)}
        />
      ))}
      {onPressCustom && <Chip label="Custom" isDisabled={isDisabled} onPress={onPressCustom} />}
    </ChipRow>
  );
}
