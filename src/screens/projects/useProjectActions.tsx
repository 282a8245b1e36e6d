import {
  draftDeletion,
  draftEdit,
  LIMITS,
  type PatchesByEntity,
  type Project,
  projectNameSchema,
} from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { NameForm } from '../../components/form/NameForm';
import { useOverlay } from '../../components/overlay/useOverlay';
import { TagPicker } from '../../components/pickers/TagPicker';
import { formatCount } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useWorkspace } from '../../store/hooks';
import { selectChangedFields } from '../../store/projects/changedFields';
import { useShareProject } from '../sharing/useShareProject';
import { useTemplateCreation } from '../templates/useTemplateCreation';

export function useProjectActions(project: Project) {
  const navigation = useNavigation();
  const { reader, userId } = useWorkspace();
  const { showMenu, showSheet, confirm } = useOverlay();
  const commit = useCommit();
  const { saveProjectAsTemplate } = useTemplateCreation();
  const shareProject = useShareProject();
  const isOwner = project.ownerId === userId;
  const isArchived = project.status === 'archived';

  function editProject(patch: PatchesByEntity['project'], undoMessage?: string): boolean {
    return commit([draftEdit('project', project.id, patch)], { undoMessage });
  }

  function showNameForm() {
    showSheet({
      title: 'Name and colour',
      render: (closeSheet) => (
        <NameForm
          initialValues={{ name: project.name, color: project.color }}
          nameSchema={projectNameSchema}
          submitLabel="Save"
          onSubmit={(values) => editProject(selectChangedFields(project, values)) && closeSheet()}
        />
      ),
    });
  }

  function showLabelPicker() {
    showSheet({
      title: 'Labels',
      render: (closeSheet) => (
        <TagPicker
          entity="label"
          initialIds={project.labelIds}
          onChange={(labelIds) => editProject({ labelIds })}
          onDone={closeSheet}
        />
      ),
    });
  }

  function archiveProject() {
    if (editProject({ status: 'archived', isArchivedByPlanLimit: false }, `Archived ${project.name}`))
      navigation.goBack();
  }

  function unarchiveProject() {
    editProject({ status: 'active', isArchivedByPlanLimit: false }, `Unarchived ${project.name}`);
  }

  async function deleteProject() {
    const taskCountText = formatCount(reader.listProjectTasks(project.id).length, 'task');
    const isConfirmed = await confirm({
      title: `Delete ${project.name}?`,
      message: `This deletes the project and its ${taskCountText}, with comments and files${project.shared ? ', for every member' : ''}. You can restore it from Recently deleted for ${LIMITS.deletedRetentionDays} days.`,
      confirmLabel: 'Delete project',
      isDestructive: true,
    });
    if (isConfirmed && commit([draftDeletion('project', project.id)], { undoMessage: `Deleted ${project.name}` }))
      navigation.goBack();
  }

  function showProjectMenu() {
    showMenu({
      title: project.name,
      message: isOwner ? undefined : 'Only the owner can rename, share, archive or delete this project.',
      items: [
        isOwner && { label: 'Rename or recolour', icon: 'pencil-outline', onPress: showNameForm },
        isOwner && { label: 'Edit labels', icon: 'bookmark-outline', onPress: showLabelPicker },
        isOwner && { label: 'Share', icon: 'person-add-outline', onPress: () => shareProject(project) },
        { label: 'Save as template', icon: 'copy-outline', onPress: () => saveProjectAsTemplate(project) },
        isOwner && !isArchived && { label: 'Archive', icon: 'archive-outline', onPress: archiveProject },
        isOwner && isArchived && { label: 'Unarchive', icon: 'arrow-undo-outline', onPress: unarchiveProject },
        isOwner && { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: () => void deleteProject() },
      ],
    });
  }

  return { showProjectMenu, unarchiveProject };
}
