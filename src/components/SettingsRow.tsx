import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { opacities, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SettingsRowProps {
  label: string;
  icon?: IconName;
  /** Replaces `icon`, for an avatar or a colour dot. */
  leading?: ReactNode;
  description?: string;
  value?: string;
  /** Shown muted while `value` is absent. */
  placeholder?: string;
  /** A switch, a badge or a button. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is neither an option nor destructive. */
  hasChevron?: boolean;
  /** Makes the row an option, with a check mark while true. */
  isSelected?: boolean;
  /** For a row that shows or hides the rows below it. */
  isExpanded?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** The horizontal padding. */
  inset?: number;
}

export function SettingsRow(props: SettingsRowProps) {
  const { label, icon, leading, description, value, placeholder, trailing, onPress } = props;
  const { isSelected, isDestructive, isDisabled, isLoading, inset = spacing.lg } = props;
  const { colors } = useTheme();
  const hasChevron = props.hasChevron ?? (onPress !== undefined && isSelected === undefined && !isDestructive);
  const valueText = value ?? placeholder;
  const rowStyle = [styles.row, { paddingHorizontal: inset }, isDisabled && styles.disabled];

  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={21} color={isDestructive ? 'danger' : 'textSecondary'} />)}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant="rowRegular" color={isDestructive ? 'danger' : 'text'}>
            {label}
          </Text>
          {description ? (
            <Text variant="metadata" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
        {valueText ? (
          <Text
            variant={value ? 'rowStrong' : 'rowRegular'}
            color={value ? 'text' : 'textTertiary'}
            style={styles.value}
          >
            {valueText}
          </Text>
        ) : null}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark" color="accentText" />}
      {isLoading && <ActivityIndicator color={colors.textSecondary} />}
      {hasChevron && !isLoading && <Icon name="chevron-forward" size={16} color="textTertiary" />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, valueText].filter(Boolean).join(', ')}
      accessibilityHint={description}
      aria-selected={isSelected}
      aria-expanded={props.isExpanded}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget + spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
});
