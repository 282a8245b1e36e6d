import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text, type TextProps } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWorkspace } from '../../store/hooks';
import { spacing, useIsLargeText } from '../../theme';

export const PERSON_AVATAR_SIZE = 36;

interface PersonRowProps {
  leading: ReactNode;
  title: string;
  description: string;
  status?: string;
  /** Opens the row's menu. */
  onPress?: () => void;
}

/** Text without spaces, such as an e-mail address, would wrap in the middle of a word. */
function getTruncationProps(text: string): TextProps {
  return text.includes(' ') ? { numberOfLines: 2 } : { numberOfLines: 1, ellipsizeMode: 'middle' };
}

export function PersonRow({ leading, title, description, status, onPress }: PersonRowProps) {
  const isLargeText = useIsLargeText();
  const statusText = status ? (
    <Text variant="metadataStrong" color="textSecondary">
      {status}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="row" {...getTruncationProps(title)}>
          {title}
        </Text>
        <Text variant="metadata" color="textSecondary" {...getTruncationProps(description)}>
          {description}
        </Text>
        {isLargeText && statusText}
      </View>
      {!isLargeText && statusText}
      {onPress && <Icon name="ellipsis-horizontal" size={18} color="textTertiary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, description, status].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface MemberRowProps extends Pick<PersonRowProps, 'status' | 'onPress'> {
  member: { userId: string; displayName: string; email: string };
}

export function MemberRow({ member: { userId, displayName, email }, ...props }: MemberRowProps) {
  const isCurrentUser = userId === useWorkspace().userId;
  return (
    <PersonRow
      leading={<Avatar userId={userId} name={displayName} isCurrentUser={isCurrentUser} size={PERSON_AVATAR_SIZE} />}
      title={isCurrentUser ? `${displayName} (you)` : displayName}
      description={email}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
});
