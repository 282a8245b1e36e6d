import type { Project, ProjectMember } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { CardList } from '../../components/screen/CardList';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { SettingsRow } from '../../components/SettingsRow';
import { useIsOnline, useWorkspace } from '../../store/hooks';
import { usePlan } from '../../store/plans/usePlan';
import { useProjectInvitations } from '../../store/sharing/invitationHooks';
import { ROLE_LABELS } from './messages';
import { MemberRow } from './PersonRow';
import { createInvitationSection } from './SentInvitationRow';
import { TeamSharingRow } from './TeamSharingRow';
import { useMemberActions } from './useMemberActions';
import { useServerConfirmation } from './useServerConfirmation';
import { useShareProject } from './useShareProject';

function compareMembers(left: ProjectMember, right: ProjectMember): number {
  return (
    Number(right.role === 'owner') - Number(left.role === 'owner') || left.displayName.localeCompare(right.displayName)
  );
}

function LeaveProjectCard({ project }: { project: Project }) {
  const navigation = useNavigation();
  const { userId } = useWorkspace();
  const confirmRequest = useServerConfirmation();
  const confirmLeaving = () =>
    confirmRequest({
      title: `Leave “${project.name}”?`,
      message: 'It disappears from your devices, and your open tasks in it become unassigned. Your comments stay.',
      confirmLabel: 'Leave',
      isDestructive: true,
      send: (api) => api.DELETE('/projects/{id}/members/{userId}', { params: { path: { id: project.id, userId } } }),
      successMessage: `You left “${project.name}”`,
      onSuccess: () => navigation.isFocused() && navigation.goBack(),
    });
  return (
    <Card>
      <SettingsRow label="Leave project" icon="exit-outline" isDestructive onPress={confirmLeaving} />
    </Card>
  );
}

/** The Members tab: the scroll container of a `Screen` with `layout="list"`. */
export function ProjectMembers({ project }: { project: Project }) {
  const isOwner = project.ownerId === useWorkspace().userId;
  const isOnline = useIsOnline();
  const plan = usePlan()?.plan;
  const shareProject = useShareProject();
  const { showMemberMenu } = useMemberActions(project);
  const { data, failure, reload } = useProjectInvitations(project.id, isOwner);
  const invitations = data?.invitations ?? [];
  const hasTeamSharing = plan === 'team' || project.isSharedWithTeam;

  const notice = isOwner && (
    <>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="You’re offline. Connect to invite or remove people." />
      )}
      {isOnline && failure?.canRetry && (
        <Banner tone="warning" message="Invitations couldn’t be loaded." action={{ label: 'Retry', onPress: reload }} />
      )}
    </>
  );

  if (!project.shared && invitations.length === 0) {
    return (
      <ScreenScrollView>
        {notice}
        {hasTeamSharing && (
          <Card>
            <TeamSharingRow project={project} />
          </Card>
        )}
        <EmptyState
          icon="people-outline"
          title="Just you so far"
          message={
            plan === 'free'
              ? 'With Premium you can share this project, assign tasks and discuss them.'
              : 'Invite people to share this project’s tasks, comments and files.'
          }
          action={{ label: plan === 'free' ? 'See plans' : 'Invite people', onPress: () => shareProject(project) }}
        />
      </ScreenScrollView>
    );
  }

  const memberRows = [...project.members]
    .sort(compareMembers)
    .map((member) => (
      <MemberRow
        key={member.userId}
        member={member}
        status={ROLE_LABELS[member.role]}
        onPress={isOwner && member.role !== 'owner' ? () => showMemberMenu(member) : undefined}
      />
    ));
  return (
    <CardList
      header={
        isOwner && (
          <>
            {notice}
            <Card hasSeparators>
              <SettingsRow label="Invite people" icon="person-add-outline" onPress={() => shareProject(project)} />
              {hasTeamSharing && <TeamSharingRow project={project} />}
            </Card>
          </>
        )
      }
      sections={[
        { header: { title: 'Members', color: project.color, detail: String(memberRows.length) }, rows: memberRows },
        createInvitationSection(invitations),
      ]}
      footer={isOwner ? undefined : <LeaveProjectCard project={project} />}
    />
  );
}
