import { AppState } from 'react-native';
import { create } from 'zustand';

const TICK_INTERVAL_MS = 10_000;

export const useClockStore = create<{ now: number }>(() => ({ now: Date.now() }));

/** Keeps `now` current until the returned function is called. */
export function startClock(): () => void {
  const updateClock = (): void => useClockStore.setState({ now: Date.now() });
  updateClock();
  const interval = setInterval(updateClock, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', updateClock);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}
