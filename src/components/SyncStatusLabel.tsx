import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { formatCount } from '../format';
import { useChangeAnnouncement } from '../hooks/useChangeAnnouncement';
import { useSyncStatus } from '../store/hooks';
import { sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function describeDelay({ isOnline, phase, pendingCount }: ReturnType<typeof useSyncStatus>): string | undefined {
  const waitingText = pendingCount > 0 ? ` · ${formatCount(pendingCount, 'change')} waiting` : '';
  if (!isOnline) return `Offline${waitingText}`;
  if (phase === 'retrying') return `Reconnecting${waitingText}`;
  return phase === 'storage_full' ? 'Phone storage is full' : undefined;
}

function StatusLine({ icon, text, isError }: { icon: IconName; text?: string; isError?: boolean }) {
  const color = isError ? 'danger' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="subtitle" color={color} style={styles.shrinkable}>
        {text}
      </Text>
    </View>
  );
}

/** For a screen's header. Shows nothing while sync works. */
export function SyncStatusLabel({ style }: { style?: ViewStyle }) {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const delayText = describeDelay(status);
  // Without the count, so that each edit made offline does not interrupt its own confirmation.
  useChangeAnnouncement(describeDelay({ ...status, pendingCount: 0 }));
  if (status.rejectedCount === 0 && delayText === undefined) return null;
  return (
    <View style={[styles.shrinkable, style]}>
      {status.rejectedCount > 0 ? (
        <Touchable onPress={() => navigation.navigate('RejectedChanges')} style={styles.target}>
          <StatusLine
            icon="alert-circle"
            text={`Couldn’t sync ${formatCount(status.rejectedCount, 'change')}`}
            isError
          />
        </Touchable>
      ) : (
        <StatusLine icon="cloud-offline-outline" text={delayText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  shrinkable: { flexShrink: 1 },
  target: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: 'center', flexShrink: 1 },
});
