import type { ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '../ColorDot';

/** A colour dot as wide as a row's icon, so that the labels line up. */
export function OptionDot({ color }: { color: ColorName }) {
  return (
    <View style={styles.slot}>
      <ColorDot color={color} size={14} />
    </View>
  );
}

const styles = StyleSheet.create({ slot: { width: 21, alignItems: 'center' } });
