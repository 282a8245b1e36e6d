import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useOverlay } from '../../components/overlay/useOverlay';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import { useAccount } from '../../store/hooks';
import { spacing } from '../../theme';
import { InvitationForm } from '../sharing/InvitationForm';
import { SeatCountForm } from './SeatCountForm';

export function SeatsCard({ seats, usedSeats }: { seats: number; usedSeats: number }) {
  const { showSheet, confirm } = useOverlay();
  const navigation = useNavigation();
  const isInvoiced = useAccount()?.billingPeriod === 'none';
  const isFull = usedSeats >= seats;

  const showSeatCountForm = () =>
    showSheet({
      title: 'Change seats',
      message: 'Your plan is invoiced per seat. You, each member and each open invitation take one.',
      render: (closeSheet) => <SeatCountForm seats={seats} usedSeats={usedSeats} onSaved={closeSheet} />,
    });

  /** A store subscription changes through a purchase, which Upgrade prices. */
  const changeSeats = isInvoiced ? showSeatCountForm : () => navigation.navigate('Upgrade', { reason: 'team' });

  const showInvitationForm = () =>
    showSheet({
      title: 'Invite to the team',
      message: 'Their seat includes the Team plan. They see only the projects that are shared with them.',
      render: (closeSheet) => (
        <InvitationForm
          send={(api, { email }) => api.POST('/team/invitations', { body: { email } })}
          onSent={closeSheet}
        />
      ),
    });

  async function explainFullTeam() {
    const shouldAddSeats = await confirm({
      title: `All ${seats} seats are in use`,
      message: 'To invite someone else, add seats, remove a member or revoke an invitation.',
      confirmLabel: 'Add seats',
    });
    if (shouldAddSeats) changeSeats();
  }

  return (
    <Card isPadded>
      <View style={styles.summary}>
        <Text role="heading" variant="heading">{`${usedSeats} of ${seats} seats used`}</Text>
        <Text variant="metadataStrong" color="textSecondary">
          {isFull ? 'None free' : `${formatCount(seats - usedSeats, 'seat')} free`}
        </Text>
      </View>
      <ProgressBar label="Seats used" fraction={usedSeats / seats} color={isFull ? 'coral' : 'teal'} />
      <View style={styles.actions}>
        <Button
          label="Invite"
          icon="person-add-outline"
          size="small"
          style={styles.action}
          onPress={isFull ? explainFullTeam : showInvitationForm}
        />
        <Button label="Change seats" variant="secondary" size="small" style={styles.action} onPress={changeSeats} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
