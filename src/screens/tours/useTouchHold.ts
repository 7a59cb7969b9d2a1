import { useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useListTouch } from '../common/useListTouch';

// Long enough to cover the second tap of a double tap.
const RELEASE_DELAY_MS = 1000;

interface TouchHold<Value> {
  /** `value` as it was when the touch began, or null when there is no touch. */
  heldValue: Value | null;
  touchProps: ScrollViewProps;
}

/** Keeps a snapshot of `value` while a finger is on the list, and for a moment afterwards. */
export function useTouchHold<Value extends object>(value: Value): TouchHold<Value> {
  const [heldValue, setHeldValue] = useState<Value | null>(null);
  const { isTouching, touchProps } = useListTouch();
  if (isTouching && heldValue === null) setHeldValue(value);

  useEffect(() => {
    if (isTouching || heldValue === null) return undefined;
    const timer = setTimeout(() => setHeldValue(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTouching, heldValue]);

  return { heldValue, touchProps };
}
