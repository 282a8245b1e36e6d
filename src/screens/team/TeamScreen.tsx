import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { useOverlay } from '../../components/overlay/useOverlay';
import { CardList } from '../../components/screen/CardList';
import { CachedDataBanner, QueryPlaceholder } from '../../components/screen/QueryStatus';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { useWorkspace } from '../../store/hooks';
import { useTeam } from '../../store/sharing/invitationHooks';
import { MemberRow } from '../sharing/PersonRow';
import { createInvitationSection } from '../sharing/SentInvitationRow';
import { useServerConfirmation } from '../sharing/useServerConfirmation';
import { SeatsCard } from './SeatsCard';
import { type Team, type TeamOffer, TeamPlanGate } from './TeamPlanGate';

const OFFER: TeamOffer = {
  heading: 'Run the week together',
  features: [
    { icon: 'people-outline', label: 'One plan for everyone', description: 'From 10 seats, each with all of Premium' },
    {
      icon: 'share-social-outline',
      label: 'Share with the whole team',
      description: 'New members get projects and templates at once',
    },
    {
      icon: 'chatbubble-outline',
      label: 'Comment-only members',
      description: 'Keep people informed without letting them edit',
    },
    {
      icon: 'help-buoy-outline',
      label: 'Priority support',
      description: 'Write to us from the app and be answered first',
    },
  ],
};

function TeamOverview({ team }: { team: Team }) {
  const navigation = useNavigation();
  const { userId } = useWorkspace();
  const { showMenu } = useOverlay();
  const confirmRequest = useServerConfirmation();
  const query = useTeam(team.id);
  const isOwner = team.ownerId === userId;

  const confirmRemoval = (memberId: string, name: string) =>
    confirmRequest({
      title: `Remove ${name} from the team?`,
      message:
        'They lose their seat and the team’s shared projects, where their open tasks become unassigned. ' +
        'Shared projects that they own pass to you. They keep their Inbox and private projects.',
      confirmLabel: 'Remove',
      isDestructive: true,
      send: (api) => api.DELETE('/team/members/{userId}', { params: { path: { userId: memberId } } }),
      successMessage: `${name} was removed`,
      onSuccess: query.reload,
    });

  const confirmLeaving = () =>
    confirmRequest({
      title: 'Leave the team?',
      message:
        'You lose your seat and the team’s shared projects. ' +
        `Shared projects that you own pass to ${team.ownerName}. You keep your Inbox and private projects.`,
      confirmLabel: 'Leave',
      isDestructive: true,
      send: (api) => api.DELETE('/team/members/{userId}', { params: { path: { userId } } }),
      successMessage: 'You left the team',
      onSuccess: () => navigation.isFocused() && navigation.goBack(),
    });

  if (!query.data) return <QueryPlaceholder query={query} />;
  const { members, invitations, seats, usedSeats } = query.data;
  const memberRows = [...members]
    .sort((left, right) => Number(right.userId === team.ownerId) - Number(left.userId === team.ownerId))
    .map((member) => {
      const isTeamOwner = member.userId === team.ownerId;
      const showMemberMenu = () =>
        showMenu({
          title: member.displayName,
          message: member.email,
          items: [
            {
              label: 'Remove from team',
              icon: 'person-remove-outline',
              isDestructive: true,
              onPress: () => confirmRemoval(member.userId, member.displayName),
            },
          ],
        });
      return (
        <MemberRow
          key={member.userId}
          member={member}
          status={isTeamOwner ? 'Owner' : undefined}
          onPress={isOwner && !isTeamOwner ? showMemberMenu : undefined}
        />
      );
    });

  return (
    <CardList
      header={
        <>
          <CachedDataBanner query={query} />
          {isOwner && <SeatsCard seats={seats} usedSeats={usedSeats} />}
        </>
      }
      sections={[
        createInvitationSection(invitations),
        { header: { title: 'Members', color: 'teal', detail: String(members.length) }, rows: memberRows },
      ]}
      footer={
        <Card>
          {isOwner ? (
            <SettingsRow
              label="Priority support"
              icon="help-buoy-outline"
              onPress={() => navigation.navigate('TeamSupport')}
            />
          ) : (
            <SettingsRow label="Leave team" icon="exit-outline" isDestructive onPress={confirmLeaving} />
          )}
        </Card>
      }
      onRefresh={query.reload}
    />
  );
}

export function TeamScreen() {
  return (
    <TeamPlanGate title="Team" offer={OFFER}>
      {(team) => (
        <Screen title="Team" subtitle={`${team.ownerName}’s team`} layout="list">
          <TeamOverview team={team} />
        </Screen>
      )}
    </TeamPlanGate>
  );
}
