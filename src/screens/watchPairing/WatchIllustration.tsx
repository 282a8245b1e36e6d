import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { createThemedStyles, radii, spacing } from '../../theme';

/** Decorative: a watch whose face shows the app's check mark. */
export function WatchIllustration() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.watch}>
      <View style={styles.strap} />
      <View style={styles.face}>
        <Icon name="checkmark-sharp" size={30} color="primaryIcon" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  watch: { alignItems: 'center', paddingVertical: spacing.md },
  strap: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 34,
    borderRadius: radii.checkbox,
    backgroundColor: colors.separator,
  },
  face: {
    width: 56,
    height: 64,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
