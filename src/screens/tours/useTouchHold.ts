import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

// Long enough to cover the second tap of a double tap.
const RELEASE_DELAY_MS = 1000;

interface TouchHold<Value> {
  /** `value` as it was when the touch began, or null when there is no touch. */
  heldValue: Value | null;
  touchProps: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
}

/** Keeps a snapshot of `value` while a finger is on the view, and for a moment afterwards. */
export function useTouchHold<Value>(value: Value): TouchHold<Value> {
  const [heldValue, setHeldValue] = useState<Value | null>(null);
  const [isTouching, setIsTouching] = useState(false);

  useEffect(() => {
    if (isTouching || heldValue === null) return undefined;
    const timer = setTimeout(() => setHeldValue(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTouching, heldValue]);

  const startHold = (): void => {
    setHeldValue(heldValue ?? value);
    setIsTouching(true);
  };
  const endHold = (): void => setIsTouching(false);
  return {
    heldValue,
    touchProps: { onTouchStart: startHold, onTouchEnd: endHold, onTouchCancel: endHold },
  };
}
