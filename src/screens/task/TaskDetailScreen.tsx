import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/screen/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import type { ScreenProps } from '../../navigation/routeTable';
import { useRecord, useSyncStatus, useWorkspace } from '../../store/hooks';
import { readUnsavedText, UNSAVED_TEXT_FIELDS } from '../../store/tasks/unsavedText';
import type { TaskParamList } from './routes';
import { TaskEditorView } from './TaskEditorView';

/** The task has not loaded yet, or has left this phone. Text that was typed into it can still be copied. */
function MissingTask({ taskId }: { taskId: string }) {
  const navigation = useNavigation();
  const { preferences } = useWorkspace();
  const { hasLoaded, hasLoadedHistory } = useSyncStatus();
  const unsavedText = UNSAVED_TEXT_FIELDS.flatMap((field) => readUnsavedText(preferences, taskId, field) ?? []).join(
    '\n\n',
  );

  return (
    <Screen layout="form" leading="dismiss" surface="card">
      {hasLoaded && hasLoadedHistory ? (
        <EmptyState
          icon="help-circle-outline"
          isUnavailable
          title="This task isn’t here"
          message="It was deleted, is no longer shared with you, or hasn’t synced to this phone yet."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      ) : (
        <SkeletonRows />
      )}
      {unsavedText !== '' && <TextField label="What you typed" multiline defaultValue={unsavedText} />}
    </Screen>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<TaskParamList, 'TaskDetail'>) {
  const { taskId } = route.params;
  const task = useRecord('task', taskId);
  // The key keeps text that was typed into one task out of the next.
  return task ? <TaskEditorView key={taskId} task={task} /> : <MissingTask taskId={taskId} />;
}
