import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { setFormatLocale } from '../../src/format';
import { fontAssets } from '../../src/theme/fontAssets';
import { PairingScreen } from './PairingScreen';
import type { WatchServices } from './services';
import { colors } from './theme';
import { TodayScreen } from './TodayScreen';
import { WatchStore } from './WatchStore';

export function WatchApp({ services }: { services: WatchServices }) {
  const [watchStore] = useState(() => new WatchStore(services));
  const status = useStore(watchStore.store, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);
  const CurrentScreen = status === 'paired' ? TodayScreen : PairingScreen;

  useEffect(() => {
    setFormatLocale(services.getLocale());
    void watchStore.restoreSession();
  }, [services, watchStore]);

  return <View style={styles.page}>{isReady && <CurrentScreen services={services} watchStore={watchStore} />}</View>;
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
