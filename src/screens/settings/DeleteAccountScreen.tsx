import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureBanner } from '../../components/FailureBanner';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Screen } from '../../components/screen/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import { useAccount, useAsyncAction, useRecords, useSession, useUser } from '../../store/hooks';
import { useOwnedFiles } from '../../store/plans/useOwnedFiles';
import { SharedProjectTransfers } from '../sharing/SharedProjectTransfers';

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const { confirm } = useOverlay();
  const user = useUser();
  const account = useAccount();
  const fileCount = useOwnedFiles().length;
  const ownedProjects = useRecords('project').filter((project) => project.ownerId === user?.id);
  const { runAction, isRunning, failure } = useAsyncAction(useSession().deleteAccount);

  const hasSharedProjects = ownedProjects.some((project) => project.shared);
  const isTeamOwner = account !== undefined && account.team?.id === account.id;
  const isStillBilled = account?.billingPeriod !== 'none' && account?.subscriptionStatus !== 'canceled';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `Everything in ${user?.email ?? 'this account'} is deleted for good. This can’t be undone.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) await runAction();
  }

  return (
    <Screen
      title="Delete account"
      subtitle={<Text color="textSecondary">This is immediate and can’t be undone.</Text>}
      footer={
        <>
          <FailureBanner failure={failure} onRetry={runAction} />
          <Button
            label="Delete my account"
            variant="destructive"
            isLoading={isRunning}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      {account && isStillBilled && (
        <Banner
          tone="warning"
          icon="card-outline"
          message="Cancel your subscription first, or the store keeps billing you."
          action={{ label: 'Manage', onPress: () => navigation.navigate('Subscription') }}
        />
      )}
      <Card hasSeparators header={{ title: 'What goes', color: 'coral' }}>
        <SettingsRow icon="checkbox-outline" label="Your tasks, templates, categories and labels" />
        {ownedProjects.length > 0 && (
          <SettingsRow
            icon="albums-outline"
            label={`${formatCount(ownedProjects.length, 'project')} that you own`}
            description={hasSharedProjects ? 'Shared ones also disappear for their members.' : undefined}
          />
        )}
        {fileCount > 0 && <SettingsRow icon="attach-outline" label={formatCount(fileCount, 'file')} />}
        {isTeamOwner && <SettingsRow icon="people-outline" label="Your team" description="Members lose their seats." />}
        <SettingsRow
          icon="phone-portrait-outline"
          label="The copy on this phone"
          description="You’re signed out on every device."
        />
      </Card>
      <SharedProjectTransfers />
      <Card>
        <SettingsRow
          icon="download-outline"
          label="Export your data first"
          onPress={() => navigation.navigate('ImportExport')}
        />
      </Card>
    </Screen>
  );
}
