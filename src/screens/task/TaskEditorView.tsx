import type { Task } from '@daymark/domain';
import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Checkbox } from '../../components/Checkbox';
import { CommentComposer } from '../../components/comments/CommentComposer';
import { TaskComments } from '../../components/comments/TaskComments';
import { FieldError } from '../../components/form/FieldError';
import { GrowingTextInput } from '../../components/form/GrowingTextInput';
import { TimeNeededChips } from '../../components/pickers/TimeNeededChips';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useTaskActions } from '../../components/tasks/useTaskActions';
import { sizes, spacing } from '../../theme';
import { Checklist } from './Checklist';
import { TaskFieldRows } from './TaskFieldRows';
import { TaskHeaderActions } from './TaskHeaderActions';
import { TaskNotice } from './TaskNotice';
import { TaskSentence } from './TaskSentence';
import { useTaskEditor } from './useTaskEditor';

/** Long enough for a new comment to be laid out. */
const SCROLL_DELAY_MS = 100;
const MAX_LARGE_TITLE_LENGTH = 80;

export function TaskEditorView({ task }: { task: Task }) {
  const editor = useTaskEditor(task);
  const { nameInput, noteInput, canEdit, canComment } = editor;
  const { setCompleted } = useTaskActions();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const isCompleted = task.completedAt !== null;
  const revealNewComment = () => setTimeout(() => scrollView.current?.scrollToEnd(), SCROLL_DELAY_MS);

  return (
    <Screen
      layout="list"
      surface="card"
      leading="dismiss"
      collapsedTitle={task.name}
      actions={<TaskHeaderActions editor={editor} />}
      footer={canComment && <CommentComposer task={task} onSent={revealNewComment} />}
    >
      <ScreenScrollView ref={scrollView}>
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <Checkbox
              label="Completed"
              isChecked={isCompleted}
              isDisabled={!canEdit}
              onChange={(isChecked) => setCompleted([editor.flushInputs()], isChecked)}
            />
            <View style={styles.title}>
              <GrowingTextInput
                {...nameInput.inputProps}
                label="Task name"
                placeholder="Task name"
                variant={nameInput.inputProps.value.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'taskTitle'}
                returnKeyType="done"
                readOnly={!canEdit}
                color={isCompleted ? 'textTertiary' : 'text'}
                isStruckThrough={isCompleted}
                paddingVertical={spacing.xs + 2}
                onChangeText={(text) => nameInput.inputProps.onChangeText(text.replace(/\n/g, ' '))}
                onSubmit={Keyboard.dismiss}
              />
              <FieldError message={nameInput.error} />
            </View>
          </View>
          <TaskNotice editor={editor} />
          <TaskSentence editor={editor} />
          <View>
            {(canEdit || noteInput.inputProps.value !== '') && (
              <GrowingTextInput
                {...noteInput.inputProps}
                label="Note"
                placeholder="Add a note"
                readOnly={!canEdit}
                paddingVertical={spacing.md}
                style={styles.note}
              />
            )}
            <FieldError message={noteInput.error} />
            <Checklist taskId={task.id} canEdit={canEdit} />
            {canEdit && (
              <View style={styles.fullWidth}>
                <TimeNeededChips
                  isScrollable
                  inset={sizes.pageInset}
                  minutes={task.timeNeededMin}
                  onChange={(timeNeededMin) => editor.saveFields({ timeNeededMin })}
                  onPressCustom={editor.editTimeNeeded}
                />
              </View>
            )}
            <TaskFieldRows editor={editor} />
          </View>
          <TaskComments taskId={task.id} canComment={canComment} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.pageInset, gap: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.xs, marginStart: -spacing.sm - 1 },
  title: { flex: 1 },
  note: { marginVertical: -spacing.xs },
  fullWidth: { marginHorizontal: -sizes.pageInset },
});
