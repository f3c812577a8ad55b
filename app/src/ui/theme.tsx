import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, colorsFor } from './colors';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;
export const radius = { small: 8, control: 14, card: 20, round: 999 };
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 600;

const WIDE_FROM = 840;
const DEFAULT_BRAND = '#1A56B0';

export interface Theme {
  dark: boolean;
  colors: Colors;
  reducedMotion: boolean;
}

const ThemeContext = createContext<Theme>({
  dark: false,
  colors: colorsFor(DEFAULT_BRAND, false),
  reducedMotion: false,
});

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

interface ThemeProviderProps {
  brandColor?: string;
  children: ReactNode;
}

export function ThemeProvider({ brandColor = DEFAULT_BRAND, children }: ThemeProviderProps): ReactNode {
  const dark = useColorScheme() === 'dark';
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({ dark, reducedMotion, colors: colorsFor(brandColor, dark) }),
    [brandColor, dark, reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);
export const useColors = (): Colors => useTheme().colors;
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
