import { getSuccessorId } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useTaskActions } from '../../components/tasks/useTaskActions';
import { formatDeadline } from '../../format';
import { useHasRejectedChange, useRecord, useToday } from '../../store/hooks';
import type { TaskEditor } from './useTaskEditor';

function CompletionNotice({ editor, completedAt }: { editor: TaskEditor; completedAt: string }) {
  const { task } = editor;
  const navigation = useNavigation();
  const today = useToday();
  const { setCompleted } = useTaskActions();
  const successor = useRecord('task', task.repeat && getSuccessorId(task.id));
  const title = `Completed · ${formatDeadline(completedAt, today)}`;

  if (successor?.deadline && !successor.deleted) {
    const action = { label: 'Open next', onPress: () => navigation.navigate('TaskDetail', { taskId: successor.id }) };
    const message = `Next: ${formatDeadline(successor.deadline, today)}`;
    return <Banner isInline tone="success" title={title} message={message} action={action} />;
  }
  return (
    <Banner
      isInline
      tone="success"
      message={title}
      action={{ label: 'Reopen', onPress: () => setCompleted([task], false) }}
    />
  );
}

/** The most important thing to know about the task's state, if there is one. */
export function TaskNotice({ editor }: { editor: TaskEditor }) {
  const { task, project, readOnlyReason, advanceAction, saveFields } = editor;
  const navigation = useNavigation();
  const hasRejectedChange = useHasRejectedChange(task.id);

  if (hasRejectedChange) {
    const action = { label: 'Review', onPress: () => navigation.navigate('RejectedChanges') };
    return <Banner isInline tone="error" message="A change to this task couldn’t sync." action={action} />;
  }
  if (readOnlyReason !== null) return <ReadOnlyBanner isInline reason={readOnlyReason} />;
  if (project?.deleted) return <Banner isInline icon="trash-outline" message="This task’s project has been deleted." />;
  if (task.deleted) {
    const action = { label: 'Restore', onPress: () => saveFields({ deleted: false }) };
    return <Banner isInline icon="trash-outline" message="This task has been deleted." action={action} />;
  }
  if (task.completedAt !== null) return <CompletionNotice editor={editor} completedAt={task.completedAt} />;
  if (!advanceAction) return null;
  return (
    <Banner
      isInline
      tone="warning"
      icon="repeat"
      title="This repeat is behind"
      message={`Next on schedule: ${advanceAction.deadlineText}`}
      action={{ label: 'Catch up', onPress: advanceAction.apply }}
    />
  );
}
