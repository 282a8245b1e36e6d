import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useOverlay } from '../../components/overlay/useOverlay';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

export function EmailInCard({ address }: { address: string }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { showToast } = useOverlay();

  function copyAddress(): void {
    clipboard.copyText(address).then(
      () => showToast('Address copied'),
      () => showToast('Couldn’t copy the address. Try again.'),
    );
  }

  return (
    <View style={styles.card}>
      <Icon name="mail-outline" size={21} color="textSecondary" />
      <View style={styles.texts}>
        <Text variant="metadata" color="textSecondary">
          E-mail tasks to
        </Text>
        <Text variant="subtitle" selectable>
          {address}
        </Text>
      </View>
      <IconButton icon="copy-outline" label="Copy address" size={20} onPress={copyAddress} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: sizes.cardMargin,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  texts: { flex: 1, paddingVertical: spacing.sm + 2, paddingStart: spacing.md },
}));
