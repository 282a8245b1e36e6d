import type { ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { opacities, radii, sizes, spacing, useTheme } from '../theme';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  /** Without it, the chip shows only `icon` and needs `aria-label`. */
  label?: string;
  icon?: IconName;
  dotColor?: ColorName;
  onPress?: () => void;
  /** Adds a remove button, and draws the chip as a value that is set. */
  onRemove?: () => void;
  isSelected?: boolean;
  /** How a selected chip is filled: with the accent tint, or solid like a primary button. */
  selectedVariant?: 'tinted' | 'solid';
  isDisabled?: boolean;
  'aria-label'?: string;
}

const TARGET_PADDING = (sizes.touchTarget - sizes.chip) / 2;

export function Chip(props: ChipProps) {
  const { label, icon, dotColor, onPress, onRemove, isSelected, selectedVariant = 'tinted', isDisabled } = props;
  const { colors } = useTheme();
  const controlFill = useControlFill();
  const isSolid = selectedVariant === 'solid';
  const selectedFill = isSolid ? colors.primary : colors.accentTint;
  const selectedColor = isSolid ? 'onPrimary' : 'accentText';
  const unselectedColor = onRemove ? 'text' : 'textSecondary';
  const color = isSelected ? selectedColor : unselectedColor;
  const accessibleName = props['aria-label'] ?? label;

  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <Touchable
        feedback="scale"
        aria-label={accessibleName}
        aria-selected={isSelected}
        disabled={isDisabled || !onPress}
        onPress={() => onPress?.()}
        style={styles.target}
      >
        <View
          style={[
            styles.chip,
            { backgroundColor: isSelected ? selectedFill : controlFill },
            onRemove && styles.removable,
          ]}
        >
          {dotColor && <ColorDot color={dotColor} />}
          {icon && <Icon name={icon} size={16} color={color} />}
          {label !== undefined && (
            <Text variant="subtitle" color={color} numberOfLines={1} style={styles.label}>
              {label}
            </Text>
          )}
        </View>
      </Touchable>
      {onRemove && (
        <Touchable aria-label={`Remove ${accessibleName}`} onPress={() => onRemove()} style={styles.removeButton}>
          <Icon name="close" size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  target: { paddingVertical: TARGET_PADDING, minWidth: sizes.touchTarget },
  chip: {
    minHeight: sizes.chip,
    borderRadius: radii.chip,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
  removable: { paddingEnd: spacing.xxl },
  label: { flexShrink: 1 },
  removeButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: -TARGET_PADDING,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
