import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, useTheme } from '../../theme';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { MetadataItem } from './useTaskMetadata';

/** One line, which wraps only at large text sizes. */
export function TaskMetadata({ items }: { items: readonly MetadataItem[] }) {
  const { colors, palette } = useTheme();
  const isLargeText = useIsLargeText();
  const visibleItems = items.filter((item) => !item.isHidden);
  if (visibleItems.length === 0) return null;
  return (
    <View style={[styles.items, isLargeText && styles.wrappedItems]}>
      {visibleItems.map((item) => {
        const color = colors[item.color ?? 'textSecondary'];
        const iconColor = item.paletteColor ? palette[item.paletteColor].mark : color;
        return (
          <View key={item.key} style={[styles.item, item.isTruncatable && styles.shrinkable]}>
            {item.dotColor && <ColorDot color={item.dotColor} />}
            {item.icon && <Icon name={item.icon} size={isLargeText ? 18 : 14} tintColor={iconColor} />}
            {item.text !== undefined && (
              <Text variant="metadata" numberOfLines={1} style={[styles.shrinkable, { color }]}>
                {item.text}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm + 2, marginTop: 2, overflow: 'hidden' },
  wrappedItems: { flexWrap: 'wrap' },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
});
