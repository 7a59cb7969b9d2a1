import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PressableProps } from 'react-native';

interface HoldOptions {
  durationMs: number;
  disabled: boolean;
  onComplete: () => void;
  /** The finger was lifted before `durationMs`. A scroll calls neither callback. */
  onEarlyRelease: () => void;
}

interface HoldGesture {
  isHolding: boolean;
  pressHandlers: Pick<PressableProps, 'onPressIn' | 'onPressOut' | 'onPress'>;
}

/**
 * Replaces Pressable's `onLongPress`, which is cancelled without notice when the finger drifts
 * 10 points and would leave a progress bar running.
 */
export function useHoldGesture({
  durationMs,
  disabled,
  onComplete,
  onEarlyRelease,
}: HoldOptions): HoldGesture {
  const [isHolding, setIsHolding] = useState(false);
  const hasCompleted = useRef(false);
  if (isHolding && disabled) setIsHolding(false);

  const completeHold = useEffectEvent(() => {
    hasCompleted.current = true;
    setIsHolding(false);
    onComplete();
  });
  useEffect(() => {
    if (!isHolding) return;
    const timer = setTimeout(() => completeHold(), durationMs);
    return () => clearTimeout(timer);
  }, [isHolding, durationMs]);

  return {
    isHolding,
    pressHandlers: {
      onPressIn: () => {
        hasCompleted.current = false;
        setIsHolding(true);
      },
      onPressOut: () => setIsHolding(false),
      onPress: () => {
        if (!hasCompleted.current) onEarlyRelease();
      },
    },
  };
}
