import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';

interface DictationPanelProps {
  transcript: string;
  onStop: () => void;
  onCancel: () => void;
}

const PULSE_DURATION_MS = 800;

export function DictationPanel({ transcript, onStop, onCancel }: DictationPanelProps) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1.15, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <View style={styles.panel}>
      <View style={styles.indicator}>
        <Animated.View style={[styles.halo, pulseStyle]} />
        <View style={styles.microphone}>
          <Icon name="mic" size={28} color="onAccent" />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        Listening…
      </Text>
      <Text variant="row" color={transcript === '' ? 'textTertiary' : 'text'} isCentered>
        {transcript === '' ? 'Try “Call the bank tomorrow at 3 p.m.”' : transcript}
      </Text>
      <View style={styles.actions}>
        <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
        <Button label="Done" onPress={onStop} style={styles.action} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  indicator: { alignSelf: 'center', padding: spacing.md, marginBottom: spacing.sm },
  halo: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
  microphone: { padding: spacing.md + 2, borderRadius: radii.card, backgroundColor: colors.accent },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.lg },
  action: { flex: 1 },
}));
