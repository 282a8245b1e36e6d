import { COLOR_NAMES, type ColorName } from '@daymark/domain';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ColorPickerProps {
  color: ColorName;
  onChange: (color: ColorName) => void;
}

export function ColorPicker({ color, onChange }: ColorPickerProps) {
  const { palette } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {COLOR_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          feedback="scale"
          aria-label={name.charAt(0).toUpperCase() + name.slice(1)}
          aria-checked={name === color}
          onPress={() => onChange(name)}
          style={[
            styles.swatch,
            { backgroundColor: palette[name].tint },
            name === color && { borderColor: palette[name].mark },
          ]}
        >
          <View style={[styles.mark, { backgroundColor: palette[name].mark }]}>
            {name === color && <Icon name="checkmark" size={18} color="card" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  mark: { width: 24, height: 24, borderRadius: spacing.sm, alignItems: 'center', justifyContent: 'center' },
});
