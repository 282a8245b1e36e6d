import { View } from 'react-native';

import { useTheme } from '../theme';

export function Separator({ inset = 0 }: { inset?: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.separator }} />;
}
