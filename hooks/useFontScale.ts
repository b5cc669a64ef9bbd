import { createContext, useContext } from "react";

const LARGE_TEXT_MIN_SCALE = 1.3;

export const FontScaleContext = createContext(1);

/** The system's text size, where 1 is the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}

/** True when text columns no longer fit side by side and should stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}
