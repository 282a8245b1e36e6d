import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { formatDuration } from '../../format';
import { useToday } from '../../store/hooks';

interface TodayEmptyStateProps {
  /** The filter that hides every task, if one does. */
  availableMin: number | null;
  onClearFilter: () => void;
  hasCompletedTasks: boolean;
}

export function TodayEmptyState({ availableMin, onClearFilter, hasCompletedTasks }: TodayEmptyStateProps) {
  const navigation = useNavigation();
  const today = useToday();

  if (availableMin !== null) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={`Nothing fits in ${formatDuration(availableMin)}`}
        message="Everything left today takes longer."
        action={{ label: 'Show all', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={hasCompletedTasks ? 'checkmark-done' : 'sunny-outline'}
      title={hasCompletedTasks ? 'All done for today' : 'Your day is clear'}
      message={
        hasCompletedTasks ? 'The rest of the day is yours.' : 'Tasks that are due today or starred show up here.'
      }
      action={{ label: 'Plan a task for today', onPress: () => navigation.navigate('QuickAdd', { deadline: today }) }}
    />
  );
}
