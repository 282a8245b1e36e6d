import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillButtonProps {
  label: string;
  textColor: string;
  onPress: () => void;
}

/** The action of a tinted band, such as a banner or a section header. */
export function PillButton({ label, textColor, onPress }: PillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable feedback="scale" onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Text variant="metadataStrong" style={{ color: textColor }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.checkbox,
    backgroundColor: colors.card,
  },
}));
