import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { DevButton } from '../menu/DevButton';
import type { MemoryNotifications } from '../standIns/notifications';

/** Draws the newest displayed notification, as the system does on a phone. */
export function NotificationBanner({ notifications }: { notifications: MemoryNotifications }) {
  const notification = useStore(notifications.center, ({ displayed }) => displayed.at(-1));
  if (!notification) return null;

  return (
    <View role="alertdialog" aria-label="Notification" style={styles.banner}>
      <Pressable role="button" onPress={() => notifications.pressNotification(notification, 'open')}>
        <Text numberOfLines={2} style={styles.title}>
          {notification.title}
        </Text>
        <Text numberOfLines={2} style={styles.body}>
          {notification.body}
        </Text>
      </Pressable>
      <View style={styles.actions}>
        {notification.kind === 'reminder' && (
          <>
            <DevButton label="Done" onPress={() => notifications.pressNotification(notification, 'complete')} />
            <DevButton label="Snooze" onPress={() => notifications.pressNotification(notification, 'snooze')} />
          </>
        )}
        <DevButton label="Dismiss" onPress={() => notifications.dismissNotification(notification.id)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 10,
    right: 10,
    left: 10,
    padding: 14,
    gap: 10,
    borderRadius: 22,
    backgroundColor: '#222C30',
  },
  title: { color: '#F2F6F5', fontSize: 15, fontWeight: '600' },
  body: { color: '#B0BCC0', fontSize: 14 },
  actions: { flexDirection: 'row', gap: 6 },
});
