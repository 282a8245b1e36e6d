import { INVITATION_ERROR_MESSAGES } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { sendRequest } from '../../api/request';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FailureBanner } from '../../components/FailureBanner';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { useOpenProject } from '../../hooks/useOpenProject';
import { useAsyncAction, useWorkspace } from '../../store/hooks';
import { usePlan } from '../../store/plans/usePlan';
import { type ReceivedInvitation, useInvalidateInvitations } from '../../store/sharing/invitationHooks';

const RESPONSE_MESSAGES = {
  ...INVITATION_ERROR_MESSAGES,
  already_member: 'You’re already a member.',
  already_in_team: 'You’re already in another team. Leave it first, under More, Team.',
  team_inactive: 'This team’s plan has ended. Ask its owner to renew it.',
  seats_full: 'This team has no free seat. Ask its owner to add one.',
};

const TEAM_NOTICE =
  'Projects that you share count in the team’s reports, and pass to its owner if you leave. ' +
  'Your Inbox and private projects stay private.';

function getTexts({ kind, name, inviterName, role }: ReceivedInvitation) {
  if (kind === 'team') {
    const message = 'Your seat includes the Team plan: unlimited projects, team templates and reports.';
    return { title: `Join ${name}’s team`, message };
  }
  const activity = role === 'editor' ? 'work on' : 'read and comment on';
  return { title: `Join “${name}”`, message: `${inviterName} invited you to ${activity} this project.` };
}

type Answer = 'accept' | 'decline';

export function InvitationDetails({ invitation, code }: { invitation: ReceivedInvitation; code?: string }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { showToast } = useOverlay();
  const openProject = useOpenProject();
  const invalidateInvitations = useInvalidateInvitations();
  const plan = usePlan()?.plan;
  const [answer, setAnswer] = useState<Answer>('accept');
  const { kind, scopeId } = invitation;

  const { runAction, isRunning, failure } = useAsyncAction(async (nextAnswer: Answer) => {
    const body = code ? { code } : { invitationId: invitation.id };
    await sendRequest<unknown>((signal) => workspace.api.POST(`/invitations/${nextAnswer}`, { body, signal }));
    await workspace.requestSync();
  }, RESPONSE_MESSAGES);

  async function sendAnswer(nextAnswer: Answer) {
    setAnswer(nextAnswer);
    const { isSuccess } = await runAction(nextAnswer);
    invalidateInvitations();
    if (!isSuccess || !navigation.isFocused()) return;
    const joinedName = kind === 'team' ? 'the team' : `“${invitation.name}”`;
    showToast(nextAnswer === 'accept' ? `You joined ${joinedName}` : 'Invitation declined');
    if (workspace.reader.getRecord('project', scopeId)) openProject(scopeId);
    else navigation.goBack();
  }

  return (
    <Screen
      leading="close"
      surface="card"
      footer={
        <>
          <FailureBanner failure={failure} onRetry={() => sendAnswer(answer)} />
          <Button
            label="Accept invitation"
            isLoading={isRunning && answer === 'accept'}
            isDisabled={isRunning && answer !== 'accept'}
            onPress={() => sendAnswer('accept')}
          />
          <Button
            label="Decline"
            variant="plain"
            isLoading={isRunning && answer === 'decline'}
            isDisabled={isRunning && answer !== 'decline'}
            onPress={() => sendAnswer('decline')}
          />
        </>
      }
    >
      <EmptyState icon={kind === 'team' ? 'people-outline' : 'albums-outline'} {...getTexts(invitation)} />
      {kind === 'team' && <Banner message={TEAM_NOTICE} />}
      {kind === 'project' && plan === 'free' && (
        <Banner
          icon="lock-closed-outline"
          message="On the free plan you can read a shared project, but not change it."
        />
      )}
    </Screen>
  );
}
