import { useOverlay } from '../../components/overlay/useOverlay';
import { SettingsRow } from '../../components/SettingsRow';
import { formatCount } from '../../format';
import { useAsyncAction, useSession, useSyncStatus, useUploads } from '../../store/hooks';

export function SignOutRow() {
  const { confirm, showToast } = useOverlay();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const uploadCount = useUploads().filter((upload) => upload.state !== 'uploaded').length;
  const { runAction, isRunning } = useAsyncAction(useSession().signOut);
  const unsentCount = pendingCount + rejectedCount + uploadCount;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: `${formatCount(unsentCount, 'change')} not synced yet`,
            message: 'What isn’t synced stays on this phone only, until you sign in here again.',
            confirmLabel: 'Sign out anyway',
            isDestructive: true,
          }
        : { title: 'Sign out?', message: 'Everything is synced to your account.', confirmLabel: 'Sign out' },
    );
    if (!isConfirmed) return;
    const result = await runAction();
    if (!result.isSuccess) showToast(result.failure.message);
  }

  return (
    <SettingsRow
      icon="log-out-outline"
      label="Sign out"
      hasChevron={false}
      isLoading={isRunning}
      onPress={() => void confirmSignOut()}
    />
  );
}
