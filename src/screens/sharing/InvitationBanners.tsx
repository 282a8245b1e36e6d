import { useFocusEffect, useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { useUser } from '../../store/hooks';
import { useReceivedInvitations } from '../../store/sharing/invitationHooks';

/** The open invitations to the user's address, once that is verified. */
export function InvitationBanners() {
  const navigation = useNavigation();
  const { data, reload } = useReceivedInvitations(Boolean(useUser()?.emailVerifiedAt));
  useFocusEffect(reload);

  return data?.invitations.map((invitation) => (
    <Banner
      key={invitation.id}
      tone="success"
      icon="mail-unread-outline"
      message={`${invitation.inviterName} invited you to ${invitation.kind === 'team' ? 'their team' : `“${invitation.name}”`}.`}
      action={{ label: 'View', onPress: () => navigation.navigate('Invitation', { invitation }) }}
    />
  ));
}
