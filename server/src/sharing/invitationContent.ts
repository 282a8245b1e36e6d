import { formatInvitationCode, SHARING_LIMITS } from '@daymark/domain';

import type { MailContent, PageContent } from '../mail/layout';
import type { ReceivedInvitation } from './schemas';

function getHeading({ kind, inviterName, name }: ReceivedInvitation): string {
  return `${inviterName} invited you to ${kind === 'team' ? 'their team' : `“${name}”`}`;
}

function getDescription({ kind, role }: ReceivedInvitation): string {
  if (kind === 'team') return 'A seat gives you the Team plan: unlimited projects, shared templates and reports.';
  return role === 'editor'
    ? 'You can add, edit and complete the project’s tasks, and discuss them.'
    : 'You can read the project’s tasks and comment on them.';
}

const CODE_INSTRUCTIONS =
  'Or open Daymark, go to Projects, choose “Join with a code” and enter the code below. ' +
  'If you are new to Daymark, create an account first.';

export function createInvitationMail(
  invitation: ReceivedInvitation,
  { to, code, publicUrl }: { to: string; code: string; publicUrl: string },
): MailContent {
  return {
    to,
    subject: `${getHeading(invitation)} on Daymark`,
    heading: getHeading(invitation),
    paragraphs: [getDescription(invitation), `Open the invitation on your phone. ${CODE_INSTRUCTIONS}`],
    action: { label: 'Open invitation', url: `${publicUrl}/join?code=${code}` },
    code: formatInvitationCode(code),
    footnote: `The invitation works once and expires in ${SHARING_LIMITS.invitationDays} days. If you weren’t expecting it, ignore this e-mail.`,
  };
}

export function createInvitationPage(invitation: ReceivedInvitation, code: string): PageContent {
  return {
    heading: getHeading(invitation),
    paragraphs: [getDescription(invitation), `Tap the button on your phone. ${CODE_INSTRUCTIONS}`],
    action: { label: 'Open in Daymark', url: `daymark://invitation?code=${code}` },
    code: formatInvitationCode(code),
  };
}
