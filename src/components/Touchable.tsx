import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities, PRESSED_SCALE } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Buttons and chips scale while pressed; rows dim. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLES = {
  scale: { transform: [{ scale: PRESSED_SCALE }], opacity: 0.9 },
  dim: { opacity: opacities.pressed },
};

export function Touchable({ feedback = 'dim', role = 'button', style, ...props }: TouchableProps) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLES[feedback]]} {...props} />;
}
