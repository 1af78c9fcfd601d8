import { createContext, useContext } from 'react';
import { MARGIN_WIDTH, spacing } from './theme';

/** True inside a screen that has no margin line. */
export const FullWidthContext = createContext(false);

/** Without a margin line, only content that has a mark in the margin keeps its width. */
export function useMarginWidth(hasMark = false): number {
  return useContext(FullWidthContext) && !hasMark ? spacing.xs : MARGIN_WIDTH;
}
