import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { colors, getTint } from '../../theme';

const RING_SIZE = 38;
const RING_STROKE_WIDTH = 3;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Runs from 0 to 1 on the UI thread. It conveys time, so reduced motion does not skip it. */
function useLinearProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, durationMs]);
  return progress;
}

/** Fills its parent from the left, starting when it mounts. */
export function HoldProgress({ durationMs }: { durationMs: number }): ReactNode {
  const progress = useLinearProgress(durationMs);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View testID="hold-progress" style={[styles.fill, fillStyle]} />;
}

interface CountdownProps {
  durationSec: number;
  /** Must keep its identity, or the countdown restarts. */
  onEnd: () => void;
}

/** A ring with the remaining seconds, starting when it mounts. */
export function Countdown({ durationSec, onEnd }: CountdownProps): ReactNode {
  const [remainingSec, setRemainingSec] = useState(durationSec);
  const progress = useLinearProgress(durationSec * 1000);
  const ringProps = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * progress.get() }));

  useEffect(() => {
    // Timers stop in the background, so each tick reads the clock.
    const endsAt = Date.now() + durationSec * 1000;
    const interval = setInterval(() => {
      const seconds = Math.round((endsAt - Date.now()) / 1000);
      if (seconds > 0) setRemainingSec(seconds);
      else onEnd();
    }, 1000);
    return () => clearInterval(interval);
  }, [durationSec, onEnd]);

  return (
    <View role="timer" style={styles.countdown}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
        <Circle {...RING_PROPS} stroke={getTint('success').backgroundColor} />
        <AnimatedCircle
          {...RING_PROPS}
          stroke={colors.success}
          strokeDasharray={RING_LENGTH}
          animatedProps={ringProps}
        />
      </Svg>
      <AppText weight="bold" tabular maxFontSizeMultiplier={1.3}>
        {remainingSec}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    ...StyleSheet.absoluteFill,
    backgroundColor: getTint('accent').borderColor,
    transformOrigin: 'left',
  },
  countdown: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
