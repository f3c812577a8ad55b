/** Where buildings stand in a picture that is 960 by 540. */
export const GROUND = 420;

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;
export const figure = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const TRIM = '#F7F2E8';
const SLATE = '#4B5868';
const GLASS = '#3E5C78';
const SHADE = '#00000020';
const pane = (index: number): string => (index % 7 === 2 ? '#F6D58B' : GLASS);

function block(wall: string, bays: number, floors: number): { svg: string; top: number } {
  const [width, top] = [bays * 54 + 24, GROUND - floors * 58 - 20];
  const left = 480 - width / 2;
  const windows = repeat(bays * floors, (index) => {
    const [x, y] = [left + 26 + (index % bays) * 54, top + 20 + Math.floor(index / bays) * 58];
    return (
      box(x - 3, y - 3, 32, 42, TRIM, 2) +
      box(x, y, 26, 36, pane(index)) +
      box(x + 12, y, 2, 36, TRIM) +
      box(x, y + 16, 26, 2, TRIM)
    );
  });
  const chimneys = box(left + 70, top - 72, 20, 50, wall) + box(left + width - 90, top - 72, 20, 50, wall);
  const roof =
    figure(`M${left - 12} ${top}l52 -50h${width - 80}l52 50z`, SLATE) +
    box(left - 14, top - 4, width + 28, 9, TRIM);
  return {
    top,
    svg:
      chimneys +
      box(left, top, width, GROUND - top, wall) +
      box(left, top, width, 12, SHADE) +
      windows +
      roof,
  };
}

const door =
  figure(`M456 ${GROUND}v-48a24 24 0 0 1 48 0v48z`, TRIM) +
  figure(`M462 ${GROUND}v-47a18 18 0 0 1 36 0v47z`, '#27384C');

export const facades = {
  'hall with a columned porch'(wall: string, size: number): string {
    const { svg, top } = block(wall, 9 + size * 2, 3);
    const columns = repeat(6, (index) => box(372 + index * 40, top, 16, GROUND - top, TRIM));
    const pediment =
      figure(`M350 ${top + 14}v-16l130 -66l130 66v16z`, TRIM) +
      figure(`M392 ${top - 8}l88 -44l88 44z`, SHADE);
    return (
      svg +
      box(366, top, 228, GROUND - top, wall) +
      box(366, top, 228, GROUND - top, '#00000040') +
      door +
      columns +
      pediment +
      box(352, GROUND - 8, 256, 10, '#DDD6C8')
    );
  },
  'hall with a clock tower'(wall: string, size: number): string {
    const clock = `<circle cx="480" cy="176" r="23" fill="${TRIM}"/><path d="M480 160v16l11 7" fill="none" stroke="${SLATE}" stroke-width="3"/>`;
    const tower =
      box(436, 134, 88, GROUND - 134, wall) +
      box(510, 134, 14, GROUND - 134, SHADE) +
      box(430, 128, 100, 10, TRIM) +
      box(432, 214, 96, 7, TRIM);
    return (
      block(wall, 7 + size * 2, 2).svg +
      tower +
      figure('M434 128l46 -88l46 88z', '#5E9488') +
      clock +
      box(466, 244, 28, 72, GLASS, 14) +
      door
    );
  },
  'house with a slate roof'(wall: string, size: number): string {
    return block(wall, 7 + size * 2, 2 + size).svg + door;
  },
  'building of glass and stone'(wall: string, size: number): string {
    const top = 230 - size * 22;
    const height = (GROUND - top - 10) / 4;
    const glazing = repeat(40, (index) =>
      box(
        336 + (index % 10) * 46,
        top + 8 + Math.floor(index / 10) * height,
        43,
        height - 4,
        index % 9 === 4 ? '#F6D58B' : index % 4 ? '#7FB0CF' : '#9CC5DD',
      ),
    );
    const wing =
      box(170, top - 50, 164, GROUND - top + 50, wall) +
      repeat(4, (index) => box(194 + index * 34, top - 24, 14, GROUND - top - 10, GLASS));
    return (
      box(330, top, 468, GROUND - top, SLATE) +
      glazing +
      box(310, top - 14, 516, 16, TRIM) +
      wing +
      box(436, GROUND - 58, 88, 58, '#27384C') +
      box(410, GROUND - 66, 140, 9, TRIM)
    );
  },
  'hall with a wide, curved roof'(wall: string): string {
    const glazing = repeat(13, (index) =>
      box(184 + index * 46, 318, 40, 102, index % 5 === 1 ? '#F6D58B' : '#7FB0CF'),
    );
    const banners = repeat(6, (index) => figure(`M${236 + index * 92} 268h28v66l-14 -12l-14 12z`, '#1A56B0'));
    return (
      figure(`M160 ${GROUND}v-160q320 -150 640 0v160z`, wall) +
      glazing +
      banners +
      figure('M126 272q354 -216 708 0q-354 -140 -708 0z', TRIM)
    );
  },
  'building of open decks'(): string {
    const decks =
      repeat(4, (index) => box(210, 226 + index * 50, 540, 26, '#39434F')) +
      repeat(7, (index) => box(200 + index * 91, 210, 14, 210, '#C9C6BE'));
    return (
      box(200, 206, 560, 214, '#D8D5CD') +
      decks +
      box(436, 170, 88, 250, '#1A56B0') +
      '<path d="M468 252v-52h16a14 14 0 0 1 0 30h-16" fill="none" stroke="#fff" stroke-width="9"/>'
    );
  },
  'round tower with a dome'(wall: string): string {
    return (
      figure('M370 280a110 110 0 0 1 220 0z', '#DDE3E8') +
      figure('M490 171q44 36 44 109h26q-4 -76 -46 -104z', GLASS) +
      box(376, 280, 208, 140, wall) +
      box(550, 280, 34, 140, SHADE) +
      box(364, 274, 232, 12, TRIM) +
      door
    );
  },
};
