import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { setFormatLocale } from '../../src/format';
import { fontAssets } from '../../src/theme/fontAssets';
import { MessageScreen } from './MessageScreen';
import { PairingScreen } from './PairingScreen';
import type { WatchServices } from './services';
import { colors } from './theme';
import { TodayScreen } from './TodayScreen';
import { WatchStore } from './WatchStore';

function CurrentScreen({ services, watchStore }: { services: WatchServices; watchStore: WatchStore }) {
  const isPaired = useStore(watchStore.store, (state) => state.status === 'paired');
  const refusedAction = useStore(watchStore.store, (state) => state.refusedActions.at(0));
  const suspensionNotice = useStore(watchStore.store, (state) => state.suspensionNotices.at(0));

  if (refusedAction) {
    return (
      <MessageScreen
        icon="alert-circle-outline"
        title={refusedAction.kind === 'create' ? 'Couldn’t add this task' : 'Couldn’t complete this task'}
        detail={refusedAction.text}
        onDismiss={() => watchStore.dismissRefusal()}
      />
    );
  }
  if (suspensionNotice !== undefined) {
    return (
      <MessageScreen
        icon="time-outline"
        title="Pair again to add this"
        detail={suspensionNotice}
        onDismiss={() => watchStore.dismissSuspensionNotice()}
      />
    );
  }
  const Screen = isPaired ? TodayScreen : PairingScreen;
  return <Screen services={services} watchStore={watchStore} />;
}

export function WatchApp({ services }: { services: WatchServices }) {
  const [watchStore] = useState(() => new WatchStore(services));
  const status = useStore(watchStore.store, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    setFormatLocale(services.getLocale());
    void watchStore.restoreSession();
  }, [services, watchStore]);

  return <View style={styles.page}>{isReady && <CurrentScreen services={services} watchStore={watchStore} />}</View>;
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
