export const WIDTH = 960;
export const HEIGHT = 540;

export interface Illustration {
  svg: string;
  alt: string;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export const drawCircle = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const fillPath = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;

export const strokePath = (path: string, color: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const groupShapes = (transform: string, ...shapes: string[]): string =>
  `<g transform="${transform}">${shapes.join('')}</g>`;

export const repeatShape = (count: number, drawShape: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

/** A value in [0, 1) that depends only on `index`, so that every start draws identical bytes. */
export const getNoise = (index: number): number => Math.abs(Math.sin(index * 12.9898 + 1) * 437.585) % 1;

export const pickColor = (palette: readonly string[], index: number): string =>
  palette[index % palette.length] ?? 'none';

/** Draws `shapes` over a vertical gradient. Thumbnails crop to the central square. */
export function createIllustration(
  alt: string,
  [top, bottom]: [string, string],
  shapes: string[],
): Illustration {
  const gradient = `<linearGradient id="background" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;
  const background = drawRect(0, 0, WIDTH, HEIGHT, 'url(#background)');
  return {
    alt,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${gradient}${background}${shapes.join('')}</svg>`,
  };
}
