import type { ReadOnlyReason } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';

import { Banner } from './Banner';

const READ_ONLY_MESSAGES: Record<ReadOnlyReason, string> = {
  comment_only: 'You can read and comment here, but not change tasks.',
  member_on_free_plan: 'Shared projects are read-only on the free plan.',
  owner_on_free_plan: 'This project is read-only while its owner is on the free plan.',
  not_member: 'You’re no longer a member of this project.',
};

export function ReadOnlyBanner({ reason, isInline }: { reason: ReadOnlyReason; isInline?: boolean }) {
  const navigation = useNavigation();
  const upgradeAction = { label: 'Upgrade', onPress: () => navigation.navigate('Upgrade', { reason: 'sharing' }) };
  return (
    <Banner
      isInline={isInline}
      icon="lock-closed-outline"
      message={READ_ONLY_MESSAGES[reason]}
      action={reason === 'member_on_free_plan' ? upgradeAction : undefined}
    />
  );
}
