import { mix, useTheme } from '../../ui';

interface PanelColors {
  tone: 'text' | 'onBrand';
  background: string;
  footerBackground: string;
  pillTone: 'brand' | 'onBrand';
  pillBackground: string;
}

/** The next-class panel's colours. Dark mode uses the tint, because its brand colour is too bright for a large area. */
export function usePanelColors(): PanelColors {
  const { dark, colors } = useTheme();
  if (dark) {
    return {
      tone: 'text',
      background: colors.tint,
      footerBackground: mix(colors.tint, colors.brand, 0.12),
      pillTone: 'onBrand',
      pillBackground: colors.brand,
    };
  }
  return {
    tone: 'onBrand',
    background: colors.brand,
    footerBackground: mix(colors.brand, colors.text, 0.22),
    pillTone: 'brand',
    pillBackground: colors.card,
  };
}
