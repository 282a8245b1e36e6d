import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls sideways instead of wrapping. */
  isScrollable?: boolean;
  /** The horizontal padding. */
  inset?: number;
}

export function ChipRow({ children, isScrollable, inset = 0 }: ChipRowProps) {
  if (!isScrollable) return <View style={[styles.row, styles.wrapped, { paddingHorizontal: inset }]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
