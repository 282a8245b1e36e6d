import type { Project } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useWorkspace } from '../../store/hooks';

const MAX_AVATAR_COUNT = 3;

export function MemberAvatars({ members }: Pick<Project, 'members'>) {
  const { userId } = useWorkspace();
  const visibleMembers = members.slice(0, members.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : MAX_AVATAR_COUNT);
  const hiddenCount = members.length - visibleMembers.length;
  return (
    <View style={styles.avatars}>
      {visibleMembers.map((member) => (
        <Avatar
          key={member.userId}
          userId={member.userId}
          name={member.displayName}
          isCurrentUser={member.userId === userId}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="metadataStrong" color="textSecondary" aria-label={`${hiddenCount} more members`}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatars: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
