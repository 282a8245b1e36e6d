import type { ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  /** Shown on the right, usually a total. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, color = 'slate', detail, action }: SectionHeaderProps) {
  const swatch = useTheme().palette[color];
  const textStyle = { color: swatch.text };
  return (
    <View style={[styles.header, { backgroundColor: swatch.tint }]}>
      <Text role="heading" variant="sectionTitle" style={[styles.title, textStyle]}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="metadataStrong" style={[styles.actionLabel, textStyle]}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {detail ? (
        <Text variant="metadataStrong" style={textStyle}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 34,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
