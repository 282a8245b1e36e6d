import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_SCALE, radii, sizes } from '../../src/theme/metrics';
import { colors } from './theme';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

export function PillButton({ label, onPress, children }: PillButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 86,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
});
