import { ActivityIndicator, ScrollView, StyleSheet, Text, View } from 'react-native';

import { radii, spacing } from '../../src/theme/metrics';
import { fonts } from '../../src/theme/typography';
import { MessageScreen } from './MessageScreen';
import type { WatchServices } from './services';
import { colors, textStyles } from './theme';
import { usePairingCode } from './usePairingCode';
import type { WatchStore } from './WatchStore';

export function PairingScreen({ services, watchStore }: { services: WatchServices; watchStore: WatchStore }) {
  const { code, hasFailed } = usePairingCode(services, watchStore);

  if (hasFailed && !code) {
    return (
      <MessageScreen
        icon="cloud-offline-outline"
        title="Can’t reach Daymark"
        detail="Your pairing code appears when the watch is online."
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" style={textStyles.title}>
        Pair watch
      </Text>
      <View style={styles.codeTile}>
        {code ? (
          <Text aria-label={`Pairing code ${[...code].join(' ')}`} maxFontSizeMultiplier={1} style={styles.code}>
            {code}
          </Text>
        ) : (
          <ActivityIndicator color={colors.accent} />
        )}
      </View>
      <Text style={[textStyles.detail, textStyles.centered]}>
        {hasFailed ? 'Waiting for a connection…' : 'On your phone, enter this in Daymark’s Settings, under Watch.'}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  codeTile: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  code: { fontFamily: fonts.semibold, fontSize: 26, letterSpacing: 2, color: colors.text },
});
