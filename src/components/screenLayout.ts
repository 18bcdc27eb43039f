import { createContext, useContext } from 'react';

export const GUTTER = 16;
/** Below this width, titles use the next smaller size. */
export const NARROW_WINDOW_WIDTH = 360;
const CARD_GAP = 12;

interface ScreenLayout {
  /** The part of the home indicator's area that the body scrolls under. */
  bodyBottomInset: number;
  /** Without the home indicator's area, which the keyboard covers. */
  footerHeight: number;
}

export const ScreenLayoutContext = createContext<ScreenLayout>({
  bodyBottomInset: 0,
  footerHeight: 0,
});

/** The content style of a screen's scrolling body. */
export function useBodyStyle(): { gap: number; padding: number; paddingBottom: number } {
  const { bodyBottomInset } = useContext(ScreenLayoutContext);
  return { gap: CARD_GAP, padding: GUTTER, paddingBottom: GUTTER + bodyBottomInset };
}
