import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '../../theme';

/** Larger than any row. An animated style cannot return to an automatic height. */
const UNLIMITED_HEIGHT = 10_000;

/** Once `isCollapsing`, waits for the completion to be seen, then fades and closes the gap. */
export function CollapsingRow({ isCollapsing, children }: { isCollapsing: boolean; children: ReactNode }) {
  const contentHeight = useSharedValue(0);
  const visibleFraction = useSharedValue(1);

  useEffect(() => {
    // Reduced motion skips the collapse but keeps the delay.
    const collapse = withTiming(0, { duration: durationsMs.normal, reduceMotion: ReduceMotion.System });
    visibleFraction.set(isCollapsing ? withDelay(durationsMs.completionDelay, collapse, ReduceMotion.Never) : 1);
  }, [isCollapsing, visibleFraction]);

  const style = useAnimatedStyle(() => ({
    opacity: visibleFraction.get(),
    maxHeight: visibleFraction.get() === 1 ? UNLIMITED_HEIGHT : contentHeight.get() * visibleFraction.get(),
  }));

  return (
    <Animated.View style={[styles.clip, style]}>
      <View onLayout={(event) => contentHeight.set(event.nativeEvent.layout.height)}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
