import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ListTouch {
  isTouching: boolean;
  touchProps: ScrollViewProps;
  endTouch: () => void;
}

/** Tracks whether a finger is on the list that receives `touchProps`. */
export function useListTouch(): ListTouch {
  const [isPressing, setIsPressing] = useState(false);
  // A native scroll cancels the touch while the finger is still down.
  const [isDragging, setIsDragging] = useState(false);

  const endTouch = (): void => {
    setIsPressing(false);
    setIsDragging(false);
  };

  return {
    isTouching: isPressing || isDragging,
    touchProps: {
      onTouchStart: () => setIsPressing(true),
      onTouchEnd: endTouch,
      onTouchCancel: () => setIsPressing(false),
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: endTouch,
    },
    endTouch,
  };
}
