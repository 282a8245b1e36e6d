import { useWindowDimensions } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsLargeText } from '../../theme';

export type CalendarView = 'day' | 'week';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

/** The narrowest window in which the segmented control fits beside the longest month's name. */
const MIN_WINDOW_WIDTH = 360;

export function ViewSwitch({ view, onChange }: { view: CalendarView; onChange: (view: CalendarView) => void }) {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  if (!isLargeText && width >= MIN_WINDOW_WIDTH) {
    return <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onChange} />;
  }
  return view === 'week' ? (
    <IconButton icon="time-outline" label="Show the day" onPress={() => onChange('day')} />
  ) : (
    <IconButton icon="list-outline" label="Show the week" onPress={() => onChange('week')} />
  );
}
