import type { ColorName } from '@daymark/domain';
import { View } from 'react-native';

import { useTheme } from '../theme';

export function ColorDot({ color, size = 8 }: { color: ColorName; size?: number }) {
  const { palette } = useTheme();
  return (
    <View style={{ width: size, height: size, borderRadius: size * 0.36, backgroundColor: palette[color].mark }} />
  );
}
