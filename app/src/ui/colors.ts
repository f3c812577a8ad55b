import { getContrast, hsla, mix, parseToHsla, readableColor, toHex } from 'color2k';

export type Tone = 'muted' | 'brand' | 'success' | 'warning' | 'danger';
export type Colors = Record<
  Tone | 'text' | 'page' | 'card' | 'tint' | 'onBrand' | 'line' | 'fill' | 'hover' | 'scrim',
  string
>;

const light = {
  page: '#F3F5F8',
  card: '#FFFFFF',
  text: '#14202E',
  muted: '#55637A',
  success: '#15703C',
  warning: '#8F5200',
  danger: '#B42318',
  line: '#E1E6ED',
  fill: '#E7EBF1',
  hover: '#14202E0A',
  scrim: '#0C121B80',
};

const dark: typeof light = {
  page: '#0C121B',
  card: '#17202D',
  text: '#EDF1F7',
  muted: '#9DABC0',
  success: '#5FD08C',
  warning: '#F2B65A',
  danger: '#FF8F85',
  line: '#263244',
  fill: '#232F40',
  hover: '#EDF1F70A',
  scrim: '#000000A6',
};

const TEXT_CONTRAST = 4.5;

/** The colour, darkened or lightened just enough to be read on the background. */
function readableOn(color: string, background: string): string {
  const extreme = readableColor(background);
  for (let share = 0; share < 1; share += 0.02) {
    const candidate = toHex(mix(color, extreme, share));
    if (getContrast(candidate, background) >= TEXT_CONTRAST) return candidate;
  }
  return extreme;
}

export function colorsFor(campusColor: string, isDark: boolean): Colors {
  const base = isDark ? dark : light;
  const [hue, saturation] = parseToHsla(campusColor);
  const tint = toHex(isDark ? hsla(hue, saturation * 0.65, 0.21, 1) : hsla(hue, saturation, 0.943, 1));
  const accent = isDark ? hsla(hue, saturation * 1.35, 0.76, 1) : campusColor;
  const grounds = [tint, base.page, base.card];
  return {
    ...base,
    tint,
    brand: grounds.reduce(readableOn, accent),
    muted: grounds.reduce(readableOn, base.muted),
    onBrand: isDark ? base.page : base.card,
  };
}

/** The quiet background that goes with a tone. */
export function tintOf(colors: Colors, tone: Tone): string {
  if (tone === 'brand') return colors.tint;
  return tone === 'muted' ? colors.fill : mix(colors.card, colors[tone], 0.12);
}
