import type { Project, ProjectMember } from '@daymark/domain';
import { useState } from 'react';

import { AssigneePicker } from '../../components/pickers/AssigneePicker';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import { useOpenProjectTasks } from '../../store/hooks';
import { ServerConfirmation } from './useServerConfirmation';

interface MemberRemovalFormProps {
  project: Project;
  member: ProjectMember;
  closeSheet: () => void;
}

export function MemberRemovalForm({ project, member: { userId, displayName }, closeSheet }: MemberRemovalFormProps) {
  const [assigneeId, setAssigneeId] = useState<string | null>(project.ownerId);
  const openTasks = useOpenProjectTasks(project.id).filter((task) => task.assigneeId === userId);
  const remainingMembers = project.members.filter((member) => member.userId !== userId);
  const isStillShared = remainingMembers.length > 1 || project.isSharedWithTeam;
  const taskCountText = formatCount(openTasks.length, 'open task');

  return (
    <>
      {openTasks.length > 0 && isStillShared && (
        <>
          <Text variant="rowStrong">Who takes their {taskCountText}?</Text>
          <AssigneePicker members={remainingMembers} assigneeId={assigneeId} onSelect={setAssigneeId} />
        </>
      )}
      {openTasks.length > 0 && !isStillShared && (
        <Text>The project becomes private, so you take their {taskCountText}.</Text>
      )}
      <ServerConfirmation
        confirmLabel="Remove"
        isDestructive
        send={(api) =>
          api.DELETE('/projects/{id}/members/{userId}', {
            params: { path: { id: project.id, userId }, query: { assigneeId: assigneeId ?? undefined } },
          })
        }
        successMessage={`${displayName} was removed`}
        closeSheet={closeSheet}
      />
    </>
  );
}
