import type { ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { PillButton } from './PillButton';
import { Text } from './Text';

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
      {action && <PillButton {...action} textColor={swatch.text} />}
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
});
