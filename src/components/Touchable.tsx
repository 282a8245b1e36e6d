import { useRef } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { opacities, PRESSED_SCALE } from '../theme';
import { setActivatedControl } from './activatedControl';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onTouchStart' | 'onTouchEnd'> {
  /** Buttons and chips scale while pressed; rows dim. */
  feedback?: 'scale' | 'dim';
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLES = {
  scale: { transform: [{ scale: PRESSED_SCALE }], opacity: 0.9 },
  dim: { opacity: opacities.pressed },
};

export function Touchable({ feedback = 'dim', role = 'button', style, ...props }: TouchableProps) {
  const ref = useRef<View>(null);
  const isLongPressRef = useRef(false);

  function handlePress(event: GestureResponderEvent): void {
    setActivatedControl(ref);
    props.onPress?.(event);
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    setActivatedControl(ref);
    props.onAccessibilityAction?.(event);
  }

  function handleLongPress(event: GestureResponderEvent): void {
    isLongPressRef.current = true;
    props.onLongPress?.(event);
  }

  /** The release of a long press must not become a click on a control that has appeared under the finger. */
  function handleTouchEnd(event: GestureResponderEvent): void {
    if (isLongPressRef.current && event.cancelable) event.preventDefault();
  }

  return (
    <Pressable
      {...props}
      ref={ref}
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED_STYLES[feedback]]}
      onPress={props.onPress && handlePress}
      onAccessibilityAction={props.onAccessibilityAction && handleAccessibilityAction}
      onLongPress={props.onLongPress && handleLongPress}
      onTouchStart={() => (isLongPressRef.current = false)}
      onTouchEnd={handleTouchEnd}
    />
  );
}
