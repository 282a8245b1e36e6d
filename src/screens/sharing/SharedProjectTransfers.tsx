import type { Project } from '@daymark/domain';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { useOverlay } from '../../components/overlay/useOverlay';
import { SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { formatCount } from '../../format';
import { useRecords, useWorkspace } from '../../store/hooks';
import { spacing } from '../../theme';
import { useMemberActions } from './useMemberActions';

function TransferRow({ project }: { project: Project }) {
  const { showMenu } = useOverlay();
  const { confirmTransfer } = useMemberActions(project);
  const otherMembers = project.members.filter((member) => member.role !== 'owner');
  const showMembers = () =>
    showMenu({
      title: `Who takes over “${project.name}”?`,
      items: otherMembers.map((member) => ({
        label: member.displayName,
        description: member.email,
        leading: <Avatar userId={member.userId} name={member.displayName} />,
        onPress: () => confirmTransfer(member),
      })),
    });
  return (
    <SettingsRow
      label={project.name}
      description={formatCount(otherMembers.length, 'other member')}
      leading={<ColorDot color={project.color} />}
      value="Transfer"
      onPress={showMembers}
    />
  );
}

/** The offer that precedes account deletion. Renders nothing for a user who owns no shared project. */
export function SharedProjectTransfers() {
  const { userId } = useWorkspace();
  const projects = useRecords('project').filter((project) => project.ownerId === userId && project.members.length > 1);
  if (projects.length === 0) return null;
  return (
    <Card header={{ title: 'Hand over shared projects', color: 'amber' }} hasSeparators>
      <Text color="textSecondary" style={styles.explanation}>
        Any that you still own are deleted for everyone.
      </Text>
      {projects.map((project) => (
        <TransferRow key={project.id} project={project} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
