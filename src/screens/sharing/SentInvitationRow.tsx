import { SHARING_LIMITS } from '@daymark/domain';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { useOverlay } from '../../components/overlay/useOverlay';
import type { CardSection } from '../../components/screen/CardList';
import { formatInstantDate } from '../../format';
import { type SentInvitation, useInvalidateInvitations } from '../../store/sharing/invitationHooks';
import { createThemedStyles, radii } from '../../theme';
import { ROLE_LABELS, SEND_INVITATION_MESSAGES } from './messages';
import { PERSON_AVATAR_SIZE, PersonRow } from './PersonRow';
import { useServerConfirmation } from './useServerConfirmation';

function SentInvitationRow({ invitation }: { invitation: SentInvitation }) {
  const { id, email, role, expiresAt, isExpired } = invitation;
  const styles = useStyles();
  const { showMenu } = useOverlay();
  const confirmRequest = useServerConfirmation();
  const invalidateInvitations = useInvalidateInvitations();

  const confirmResend = () =>
    confirmRequest({
      title: 'Resend the invitation?',
      message: `${email} gets a new link that works for ${SHARING_LIMITS.invitationDays} days. The old one stops working.`,
      confirmLabel: 'Resend',
      send: (api) => api.POST('/invitations/{id}/resend', { params: { path: { id } } }),
      messages: SEND_INVITATION_MESSAGES,
      successMessage: `Invitation sent to ${email}`,
      onSuccess: invalidateInvitations,
    });
  const confirmRevocation = () =>
    confirmRequest({
      title: 'Revoke the invitation?',
      message: `The link sent to ${email} stops working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
      send: (api) => api.DELETE('/invitations/{id}', { params: { path: { id } } }),
      successMessage: 'Invitation revoked',
      onSuccess: invalidateInvitations,
    });

  const expiryDate = formatInstantDate(expiresAt, 'short');
  const expiryText = `${isExpired ? 'Expired' : 'Expires'} ${expiryDate}`;
  return (
    <PersonRow
      leading={
        <View style={styles.avatar}>
          <Icon
            name={isExpired ? 'time-outline' : 'mail-outline'}
            size={18}
            color={isExpired ? 'danger' : 'textSecondary'}
          />
        </View>
      }
      title={email}
      description={role === 'commenter' ? `${expiryText} · ${ROLE_LABELS[role]}` : expiryText}
      onPress={() =>
        showMenu({
          title: email,
          items: [
            { label: 'Resend invitation', icon: 'paper-plane-outline', onPress: confirmResend },
            {
              label: 'Revoke invitation',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: confirmRevocation,
            },
          ],
        })
      }
    />
  );
}

export function createInvitationSection(invitations: readonly SentInvitation[]): CardSection {
  return {
    header: { title: 'Invited', color: 'amber', detail: String(invitations.length) },
    rows: invitations.map((invitation) => <SentInvitationRow key={invitation.id} invitation={invitation} />),
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    width: PERSON_AVATAR_SIZE,
    height: PERSON_AVATAR_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
  },
}));
