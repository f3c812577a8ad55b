import { box, facades, figure, GROUND } from './facades';
import type { BuildingCode } from './list';

type Facade = keyof typeof facades;

const styles: [Facade, BuildingCode[]][] = [
  ['hall with a columned porch', ['LIB', 'HUM', 'SOC', 'LAW', 'MUSEUM', 'MUSIC', 'BUS', 'CHEM']],
  ['hall with a clock tower', ['ADMIN', 'CHAPEL', 'MATH', 'EDU', 'DINE']],
  [
    'building of glass and stone',
    ['UNION', 'SCI', 'ENG', 'CS', 'BIO', 'PHYS', 'ART', 'HEALTH', 'NURS', 'MARKET', 'BOOK', 'PLANT'],
  ],
  ['hall with a wide, curved roof', ['ARENA', 'STAD', 'POOL', 'REC', 'FIELD', 'THEAT', 'TENNIS', 'GREEN']],
  ['building of open decks', ['PARKN', 'PARKS']],
  ['round tower with a dome', ['OBS']],
];

const scenes = [
  { wall: '#AE5640', size: 1, sky: ['#8CC0EA', '#E4F1F8'], leaves: ['#4F8F5B', '#6BA76A'] },
  { wall: '#CDB78F', size: 0, sky: ['#9DB8E4', '#FBE6CC'], leaves: ['#D58A3C', '#C2603A'] },
  { wall: '#8F5A4C', size: 2, sky: ['#7DB5DD', '#DCEFEA'], leaves: ['#5C9A62', '#E9B3C1'] },
] as const;

function tree(x: number, size: number, leaves: string): string {
  const crown = (dx: number, dy: number, radius: number, fill: string): string =>
    `<circle cx="${x + dx * size}" cy="${GROUND - dy * size}" r="${radius * size}" fill="${fill}"/>`;
  return (
    box(x - 5 * size, GROUND - 60 * size, 10 * size, 84 * size, '#5B4636', 3) +
    crown(-28, 72, 36, leaves) +
    crown(28, 76, 38, leaves) +
    crown(0, 112, 44, leaves) +
    crown(-12, 122, 24, '#FFFFFF18')
  );
}

/** A drawing of the building. Buildings of one style share three, so that the first start stays quick. */
export function pictureOf(code: BuildingCode): { svg: string; alt: string } {
  const [facade, codes] = styles.find(([, members]) => members.includes(code)) ?? ['house with a slate roof'];
  const { wall, size, sky, leaves } =
    scenes[(codes?.indexOf(code) ?? code.charCodeAt(0)) % scenes.length] ?? scenes[0];
  const parts = [
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset=".75" stop-color="${sky[1]}"/></linearGradient>`,
    box(0, 0, 960, 540, 'url(#sky)'),
    `<g opacity=".7">${box(90, 84, 190, 30, '#FFF', 15) + box(130, 62, 96, 44, '#FFF', 22) + box(700, 112, 160, 26, '#FFF', 13) + box(748, 94, 76, 36, '#FFF', 18)}</g>`,
    figure('M0 330q180 -90 400 -20t560 -30v260h-960z', '#A9C8B4'),
    box(0, GROUND - 6, 960, 130, '#8DBB73'),
    facades[facade](wall, size),
    figure('M0 490q480 -50 960 0v50h-960z', '#7FB068'),
    figure(`M452 ${GROUND}h56l70 120h-196z`, '#EDE5D3'),
    tree(130, 0.85, leaves[1]) +
      tree(44, 1.35, leaves[0]) +
      tree(846, 0.8, leaves[0]) +
      tree(922, 1.25, leaves[1]),
  ];
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">${parts.join('')}</svg>`,
    alt: `Drawing of a ${facade}, between trees`,
  };
}
