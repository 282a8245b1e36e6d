import type { ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Text } from './Text';

/** A tinted, non-interactive tag such as a category or a role. */
export function Badge({ label, color = 'slate' }: { label: string; color?: ColorName }) {
  const swatch = useTheme().palette[color];
  return (
    <View style={[styles.badge, { backgroundColor: swatch.tint }]}>
      <Text variant="metadataStrong" numberOfLines={1} style={{ color: swatch.text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.checkbox, paddingHorizontal: spacing.md, paddingVertical: spacing.xs, flexShrink: 1 },
});
