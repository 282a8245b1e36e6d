import type { ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radii, sizes, useTheme } from '../../theme';

/** Decorative: the project's first letter on its colour. */
export function ProjectTile({ name, color }: { name: string; color: ColorName }) {
  const swatch = useTheme().palette[color];
  const [initial] = name.trim();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: swatch.tint }]}>
      {initial === undefined ? (
        <Icon name="albums" size={20} tintColor={swatch.text} />
      ) : (
        <Text variant="heading" allowFontScaling={false} style={{ color: swatch.text }}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget - 4,
    height: sizes.touchTarget - 4,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
