import type { ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { formatInitials } from '../format';
import { radii, useTheme } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  userId: string;
  name: string;
  isCurrentUser?: boolean;
  size?: number;
}

const MEMBER_COLORS: ColorName[] = ['rose', 'violet', 'amber', 'blue', 'green', 'coral'];

/** Stable for a user on every device. Teal is reserved for the current user. */
export function getAvatarColor(userId: string, isCurrentUser = false): ColorName {
  if (isCurrentUser) return 'teal';
  return MEMBER_COLORS[Number.parseInt(userId.slice(-4), 16) % MEMBER_COLORS.length] ?? 'slate';
}

export function Avatar({ userId, name, isCurrentUser, size = 26 }: AvatarProps) {
  const swatch = useTheme().palette[getAvatarColor(userId, isCurrentUser)];
  return (
    <View
      role="img"
      aria-label={name}
      style={[styles.avatar, { width: size, height: size, backgroundColor: swatch.tint }]}
    >
      <Text
        variant="captionStrong"
        allowFontScaling={false}
        style={{ color: swatch.text, fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {isCurrentUser ? 'ME' : formatInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
