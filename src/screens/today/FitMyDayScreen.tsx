import { addDaysToDate, deviceZoneConverter, getPinReason, sumTimeNeeded, type Task } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card, CardSlice } from '../../components/Card';
import { usePickers } from '../../components/pickers/usePickers';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { createListItems, type TaskListItem } from '../../components/tasks/listItems';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useCommit } from '../../hooks/useCommit';
import { draftMoveFromToday } from '../../store/today/moveDrafts';
import { spacing } from '../../theme';
import { CapacityBar } from './CapacityBar';
import { describeFreeTime } from './describeFreeTime';
import { MoveRow } from './MoveRow';
import { useRescheduleProposal } from './useRescheduleProposal';

interface DayLoadProps {
  label: string;
  tasks: readonly Task[];
  completedMin: number;
  dailyCapacityMin: number;
}

function DayLoad({ label, ...barProps }: DayLoadProps) {
  const freeMin = barProps.dailyCapacityMin - barProps.completedMin - sumTimeNeeded(barProps.tasks);
  useChangeAnnouncement(`${label}, ${describeFreeTime(freeMin)}`);
  return (
    <View style={styles.load}>
      <View style={styles.loadLabels}>
        <Text variant="subtitle" color="textSecondary">
          {label}
        </Text>
        <Text variant="subtitle" color={freeMin < 0 ? 'danger' : 'accentText'}>
          {describeFreeTime(freeMin)}
        </Text>
      </View>
      <CapacityBar {...barProps} />
    </View>
  );
}

function describeProposal(proposedCount: number, freeMin: number): string {
  if (proposedCount > 0) return 'These can move to working days with room.';
  return freeMin < 0 ? 'Nothing is free to move. Tick what can wait.' : 'Your day fits. Tick anything that can wait.';
}

export function FitMyDayScreen() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { pickDate } = usePickers();
  const { input, proposedDates, dates, moves, setDate, toggleTask } = useRescheduleProposal();
  const { plan, today, dailyCapacityMin, sharedProjectIds } = input;
  const capacity = { completedMin: plan.completedMin, dailyCapacityMin };
  const items = createListItems([
    { key: 'proposed', title: 'Suggested', color: 'teal', tasks: plan.tasks.filter(({ id }) => proposedDates.has(id)) },
    { key: 'others', title: 'Stays unless you tick it', tasks: plan.tasks.filter(({ id }) => !proposedDates.has(id)) },
  ]);

  async function changeDate(task: Task): Promise<void> {
    const date = await pickDate(dates.get(task.id) ?? null, { title: 'Move to', minDate: addDaysToDate(today, 1) });
    if (date) setDate(task, date);
  }

  function applyMoves(): void {
    const drafts = moves.map((move) => draftMoveFromToday(move, deviceZoneConverter));
    if (commit(drafts, { undoMessage: `Moved ${formatCount(moves.length, 'task')} out of today` })) navigation.goBack();
  }

  const renderItem = ({ item }: { item: TaskListItem }) => (
    <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'header' && <SectionHeader {...item.header} />}
      {item.type === 'task' && (
        <MoveRow
          task={item.task}
          date={dates.get(item.task.id)}
          pinReason={getPinReason(item.task, sharedProjectIds)}
          onToggle={() => toggleTask(item.task)}
          onChangeDate={() => void changeDate(item.task)}
        />
      )}
    </CardSlice>
  );

  return (
    <Screen
      layout="list"
      leading="close"
      title="Fit my day"
      subtitle={describeProposal(proposedDates.size, plan.freeMin)}
      footer={
        <Button
          label={moves.length === 0 ? 'Tick tasks to move' : `Move ${formatCount(moves.length, 'task')}`}
          isDisabled={moves.length === 0}
          onPress={applyMoves}
        />
      }
    >
      <ScreenList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <Card isPadded>
            <DayLoad label="Now" tasks={plan.tasks} {...capacity} />
            <DayLoad label="After" tasks={plan.tasks.filter(({ id }) => dates.get(id) === undefined)} {...capacity} />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  load: { gap: spacing.sm, paddingBottom: spacing.xs },
  loadLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
