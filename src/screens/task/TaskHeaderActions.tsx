import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/IconButton';
import { useOverlay } from '../../components/overlay/useOverlay';
import { useTaskActions } from '../../components/tasks/useTaskActions';
import { useTaskDuplication } from '../../components/tasks/useTaskDuplication';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useServices } from '../../services/ServicesContext';
import type { TaskEditor } from './useTaskEditor';

export function TaskHeaderActions({ editor }: { editor: TaskEditor }) {
  const { task, project, canEdit, canMove, flushInputs } = editor;
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const { showMenu, showToast } = useOverlay();
  const { deleteTasks } = useTaskActions();
  const openProject = useOpenProject();
  const createCopies = useTaskDuplication();

  function duplicateTask() {
    const taskId = createCopies([flushInputs()]);
    if (taskId === undefined) return;
    navigation.navigate('TaskDetail', { taskId });
    showToast('Duplicated. This is the copy.');
  }

  async function copyText() {
    const { name, note } = flushInputs();
    await clipboard.copyText(`${name}\n\n${note}`.trim());
    showToast('Copied');
  }

  function deleteTask() {
    if (deleteTasks([flushInputs()])) navigation.goBack();
  }

  function showActions() {
    showMenu({
      items: [
        canMove && { label: 'Move to…', icon: 'arrow-forward-circle-outline', onPress: editor.editProject },
        project?.deleted === false && {
          label: 'Go to project',
          icon: 'albums-outline',
          onPress: () => openProject(project.id),
        },
        canEdit && { label: 'Duplicate', icon: 'duplicate-outline', onPress: duplicateTask },
        { label: 'Copy text', icon: 'copy-outline', onPress: () => void copyText() },
        canEdit && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteTask },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon={task.starred ? 'star' : 'star-outline'}
        label={task.starred ? 'Remove star' : 'Star'}
        color={task.starred ? 'star' : 'text'}
        isDisabled={!canEdit}
        onPress={() => editor.saveFields({ starred: !task.starred })}
      />
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={showActions} />
    </>
  );
}
