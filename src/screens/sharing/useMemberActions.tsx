import type { MemberRole, Project, ProjectMember } from '@daymark/domain';

import { useOverlay } from '../../components/overlay/useOverlay';
import { usePlan } from '../../store/plans/usePlan';
import { MemberRemovalForm } from './MemberRemovalForm';
import { useServerConfirmation } from './useServerConfirmation';

const ROLE_CHANGES: Record<MemberRole, { label: string; description: string }> = {
  editor: { label: 'Allow editing', description: 'can add, change and complete tasks' },
  commenter: { label: 'Make comment-only', description: 'can read and comment, but not change tasks' },
};

/** What a project's owner can do to one of its members. */
export function useMemberActions(project: Project) {
  const { showMenu, showSheet } = useOverlay();
  const confirmRequest = useServerConfirmation();
  const plan = usePlan()?.plan;
  const { id } = project;

  function confirmRoleChange({ userId, displayName }: ProjectMember, role: MemberRole) {
    confirmRequest({
      title: `${ROLE_CHANGES[role].label}?`,
      message: `From now on ${displayName} ${ROLE_CHANGES[role].description}.`,
      confirmLabel: 'Change role',
      send: (api) => api.PATCH('/projects/{id}/members/{userId}', { params: { path: { id, userId } }, body: { role } }),
      successMessage: 'Role changed',
    });
  }

  function confirmTransfer({ userId, displayName }: ProjectMember) {
    confirmRequest({
      title: `Make ${displayName} the owner?`,
      message: `You stay in “${project.name}” as an editor. Only they can then share, rename or delete it.`,
      confirmLabel: 'Transfer project',
      send: (api) => api.POST('/projects/{id}/transfer', { params: { path: { id } }, body: { userId } }),
      messages: { member_on_free_plan: `${displayName} is on the free plan, which can’t own a shared project.` },
      successMessage: `${displayName} now owns “${project.name}”`,
    });
  }

  function confirmRemoval(member: ProjectMember) {
    showSheet({
      title: `Remove ${member.displayName}?`,
      message: `“${project.name}” disappears from their devices. Their comments stay.`,
      render: (closeSheet) => <MemberRemovalForm project={project} member={member} closeSheet={closeSheet} />,
    });
  }

  function showMemberMenu(member: ProjectMember) {
    const otherRole = member.role === 'commenter' ? 'editor' : 'commenter';
    const canChangeRole = otherRole === 'commenter' ? plan === 'team' : plan !== 'free';
    showMenu({
      title: member.displayName,
      message: member.email,
      items: [
        canChangeRole && {
          label: ROLE_CHANGES[otherRole].label,
          icon: otherRole === 'editor' ? 'create-outline' : 'chatbubble-outline',
          onPress: () => confirmRoleChange(member, otherRole),
        },
        { label: 'Make owner', icon: 'key-outline', onPress: () => confirmTransfer(member) },
        {
          label: 'Remove from project',
          icon: 'person-remove-outline',
          isDestructive: true,
          onPress: () => confirmRemoval(member),
        },
      ],
    });
  }

  return { showMemberMenu, confirmTransfer };
}
