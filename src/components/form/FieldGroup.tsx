import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../Text';

/** Labels controls that are not text fields, in the style of a `TextField`'s label. */
export function FieldGroup({ label, hint, children }: { label: string; hint?: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="metadataStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      {hint ? (
        <Text variant="metadata" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs + 2 } });
