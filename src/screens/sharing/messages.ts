import type { ProjectRole } from '@daymark/domain';

import type { FailureMessages } from '../../store/failure';

export const ROLE_LABELS: Record<ProjectRole, string> = {
  owner: 'Owner',
  editor: 'Can edit',
  commenter: 'Can comment',
};

export const SEND_INVITATION_MESSAGES: FailureMessages = {
  already_member: 'This person is already a member.',
  already_invited: 'This address already has an invitation. You can resend it from the list.',
  seats_full: 'All seats are in use. Add seats, remove a member or revoke an invitation first.',
  rate_limited: 'You can send 200 invitations a day. Try again tomorrow.',
};
