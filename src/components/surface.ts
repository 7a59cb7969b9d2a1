import { createContext, use } from 'react';

import { colors } from '../theme';

export const IsInSheetContext = createContext(false);

/** Returns the fill of a card or field, which is darker than a sheet and lighter than a screen. */
export function useSurfaceStyle(): { backgroundColor: string } {
  return { backgroundColor: use(IsInSheetContext) ? colors.background : colors.surface };
}
