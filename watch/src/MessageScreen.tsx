import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import { spacing } from '../../src/theme/metrics';
import { PillButton } from './PillButton';
import { colors, textStyles } from './theme';

export interface Message {
  icon: ComponentProps<typeof Ionicons>['name'];
  title: string;
  detail: string;
}

export function MessageScreen({ icon, title, detail, onDismiss }: Message & { onDismiss?: () => void }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Ionicons name={icon} size={30} color={colors.accent} aria-hidden />
      <Text role="alert" style={[textStyles.name, textStyles.centered]}>
        {title}
      </Text>
      <Text style={[textStyles.detail, textStyles.centered, styles.detail]}>{detail}</Text>
      {onDismiss && (
        <PillButton label="OK" onPress={onDismiss}>
          <Text style={[textStyles.name, styles.buttonLabel]}>OK</Text>
        </PillButton>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xl },
  detail: { marginBottom: spacing.sm },
  buttonLabel: { color: colors.onAccent },
});
