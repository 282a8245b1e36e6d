import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { MetadataItem } from './useTaskMetadata';

export function TaskMetadata({ items }: { items: readonly MetadataItem[] }) {
  const { colors, palette } = useTheme();
  if (items.length === 0) return null;
  return (
    <View style={styles.items}>
      {items.map((item) => {
        const color = item.paletteColor ? palette[item.paletteColor].text : colors[item.color ?? 'textSecondary'];
        return (
          <View key={item.key} style={styles.item}>
            {item.dotColor && <ColorDot color={item.dotColor} />}
            {item.icon && <Icon name={item.icon} size={14} tintColor={color} />}
            {item.text !== undefined && (
              <Text variant="metadata" numberOfLines={1} style={[styles.text, { color }]}>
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
  items: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm + 2, marginTop: 2 },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
