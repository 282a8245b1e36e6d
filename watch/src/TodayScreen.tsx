import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StorageError } from '../../src/db/jsonStore';
import { type Message, MessageScreen } from './MessageScreen';
import { PillButton } from './PillButton';
import type { WatchServices } from './services';
import { colors } from './theme';
import { TodayList } from './TodayList';
import type { WatchStore } from './WatchStore';

const SYNC_INTERVAL_MS = 30_000;

const DICTATION_UNAVAILABLE: Message = {
  icon: 'mic-off-outline',
  title: 'Dictation isn’t available',
  detail: 'Turn on voice input in your watch’s settings.',
};
const STORAGE_FULL: Message = {
  icon: 'alert-circle-outline',
  title: 'Couldn’t save',
  detail: 'Your watch’s storage is full.',
};

/** Syncs on mount, reconnection and return to the foreground, and periodically while the app is visible. */
function useSync({ connectivity }: WatchServices, { synchronize }: WatchStore) {
  useEffect(() => {
    const syncIfVisible = () => AppState.currentState !== 'background' && void synchronize();
    const unsubscribe = connectivity.subscribe(syncIfVisible);
    const subscription = AppState.addEventListener('change', syncIfVisible);
    const timer = setInterval(syncIfVisible, SYNC_INTERVAL_MS);
    return () => {
      unsubscribe();
      subscription.remove();
      clearInterval(timer);
    };
  }, [connectivity, synchronize]);
}

export function TodayScreen({ services, watchStore }: { services: WatchServices; watchStore: WatchStore }) {
  const state = useStore(watchStore.store);
  const [message, setMessage] = useState<Message>();
  useSync(services, watchStore);

  function saveAction(save: () => void, confirmation?: Message) {
    try {
      save();
      services.haptics.playFeedback('success');
      setMessage(confirmation);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      setMessage(STORAGE_FULL);
    }
  }

  async function dictateTask() {
    const result = await services.recognizeSpeech();
    if (result === 'canceled') return;
    if (result === 'unavailable') return setMessage(DICTATION_UNAVAILABLE);
    const { transcript } = result;
    saveAction(() => watchStore.createTask(transcript), {
      icon: 'checkmark-circle',
      title: 'Added to Inbox',
      detail: transcript,
    });
  }

  if (message) return <MessageScreen {...message} onDismiss={() => setMessage(undefined)} />;

  return (
    <>
      <TodayList
        state={state}
        isScreenRound={services.isScreenRound}
        onComplete={(task) => saveAction(() => watchStore.completeTask(task))}
      />
      <View style={styles.footer}>
        <PillButton label="Dictate a task" onPress={() => void dictateTask()}>
          <Ionicons name="mic" size={20} color={colors.onAccent} />
        </PillButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: 4, paddingBottom: 13 } });
