import { create } from 'zustand';

const useOpenSheetStore = create<{ count: number }>(() => ({ count: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetStore.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheetStore.setState(({ count }) => ({ count: count - 1 }));
}

export function hasOpenSheet(): boolean {
  return useOpenSheetStore.getState().count > 0;
}

export function useHasOpenSheet(): boolean {
  return useOpenSheetStore(({ count }) => count > 0);
}
