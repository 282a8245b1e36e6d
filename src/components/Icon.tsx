import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorRole, useTheme } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A palette value, which takes precedence over `color`. */
  tintColor?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text', tintColor }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tintColor ?? colors[color]} />;
}
