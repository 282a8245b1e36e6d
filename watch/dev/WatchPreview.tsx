import { StyleSheet, View } from 'react-native';

import type { WatchServices } from '../src/services';
import { WatchApp } from '../src/WatchApp';

/** The watch app, clipped to the size and shape of a watch. */
export function WatchPreview({ services }: { services: WatchServices }) {
  return (
    <View style={styles.backdrop}>
      <View style={services.isScreenRound ? styles.round : styles.square}>
        <WatchApp services={services} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#C8D1D4' },
  round: { width: 228, height: 228, borderRadius: 114, overflow: 'hidden' },
  square: { width: 202, height: 238, borderRadius: 42, overflow: 'hidden' },
});
