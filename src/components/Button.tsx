import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorRole, opacities, radii, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'tinted' | 'destructive' | 'plain' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'text',
  tinted: 'accentText',
  destructive: 'onDanger',
  plain: 'textSecondary',
  link: 'accentText',
};

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isLoading, isDisabled, style } = props;
  const { colors } = useTheme();
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: useControlFill() },
    outline: { borderWidth: 1, borderColor: colors.separator },
    tinted: { backgroundColor: colors.accentTint },
    destructive: { backgroundColor: colors.danger },
    plain: {},
    link: { paddingHorizontal: 0 },
  };
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      feedback="scale"
      aria-label={props['aria-label'] ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variantStyles[variant], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'small' ? 18 : 20} color={labelColor} />}
      <Text variant={size === 'small' ? 'subtitle' : 'rowStrong'} color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.sm },
  regular: { minHeight: sizes.button, borderRadius: radii.button, paddingHorizontal: spacing.lg, gap: spacing.sm },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderRadius: radii.chip + 2,
    paddingHorizontal: spacing.md + 2,
    gap: spacing.xs + 2,
  },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
