import type { ComponentProps } from 'react';

import { useIsLargeText } from '../../theme';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SegmentedControl } from '../SegmentedControl';

/** A segmented control that becomes wrapping chips when large text would break its labels. */
export function ChoiceControl<Value>(props: ComponentProps<typeof SegmentedControl<Value>>) {
  const isLargeText = useIsLargeText();
  if (!isLargeText) return <SegmentedControl {...props} />;
  return (
    <ChipRow>
      {props.options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          selectedVariant="solid"
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
