import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useServerAction, useUser } from '../../store/hooks';
import { spacing } from '../../theme';
import { EmailInCard } from '../inbox/EmailInCard';

export function EmailInScreen() {
  const user = useUser();
  const { confirm, showToast } = useOverlay();
  const { runAction, isRunning, failure } = useServerAction((api) => api.POST('/account/email-in/rotate'));

  async function rotateAddress(): Promise<void> {
    if ((await runAction()).isSuccess) showToast('Your new address is ready');
  }

  async function confirmRotation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Get a new address?',
      message: 'The current address stops working straight away. Update any forwarding rules that use it.',
      confirmLabel: 'Replace address',
      isDestructive: true,
    });
    if (isConfirmed) await rotateAddress();
  }

  return (
    <Screen
      title="E-mail-in address"
      subtitle={
        <Text color="textSecondary">
          Send or forward an e-mail here and it becomes a task in your Inbox. The subject is its name, the message is
          its note, and files are attached.
        </Text>
      }
    >
      {user ? <EmailInCard address={user.emailInAddress} /> : <SkeletonRows rowCount={1} />}
      <Card style={styles.actions}>
        <SettingsRow
          icon="refresh-outline"
          label="Get a new address"
          description="Anyone who knows the address can add tasks. Replace it if unwanted ones arrive."
          hasChevron={false}
          isLoading={isRunning}
          onPress={() => void confirmRotation()}
        />
      </Card>
      {failure && <Banner tone="error" message={failure.message} action={{ label: 'Retry', onPress: rotateAddress }} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.md } });
