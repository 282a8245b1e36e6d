import { type StyleProp, type ViewStyle } from 'react-native';

import { type ColorRole, createThemedStyles, opacities, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'primary';
  color?: ColorRole;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const ICON_COLORS = { plain: 'text', tinted: 'accentText', primary: 'primaryIcon' } as const;

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', color, size = 24, isDisabled, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      feedback={variant === 'plain' ? 'dim' : 'scale'}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.chip + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
}));
