import {
  createIllustration,
  drawCircle,
  drawRect,
  fillPath,
  getNoise,
  groupShapes,
  repeatShape,
  strokePath,
} from './shapes';

const ripples = repeatShape(40, (index) =>
  strokePath(`M${getNoise(index) * 940} ${getNoise(index + 70) * 540}q14 -9 28 0t28 0`, '#FFFFFF38', 4),
);

export const basketball = createIllustration(
  'A basketball at center court',
  ['#EDBE7E', '#DFA560'],
  [
    repeatShape(9, (index) => drawRect(0, index * 60, 960, 30, '#FFFFFF14')),
    drawRect(-10, 180, 150, 180, '#1A56B0'),
    drawRect(820, 180, 150, 180, '#1A56B0'),
    strokePath('M480 0v540M0 30a240 240 0 0 1 0 480M960 30a240 240 0 0 0 0 480', '#FFFFFF', 8),
    drawCircle(480, 270, 204, '#FFFFFF'),
    drawCircle(480, 270, 196, '#1A56B0'),
    drawCircle(494, 286, 140, '#00000030'),
    groupShapes(
      'translate(480 270) rotate(24)',
      drawCircle(0, 0, 140, '#F2762E'),
      strokePath('M0 -138v276M-138 0h276M-98 -98q76 98 0 196M98 -98q-76 98 0 196', '#4A2210', 6),
    ),
  ],
);

function drawRower(index: number): string {
  const [x, side] = [-135 + index * 90, index % 2 ? 1 : -1];
  return [
    drawCircle(x - 54, side * 164, 36, '#FFFFFF26'),
    strokePath(`M${x + 10} 0l-56 ${side * 140}`, '#F4EBDD', 7),
    strokePath(`M${x - 46} ${side * 140}l-13 ${side * 32}`, '#FFC857', 20),
    drawRect(x - 12, -27, 26, 54, '#1A56B0', 13),
    drawCircle(x, 0, 13, '#4B2E1E'),
  ].join('');
}

export const rowing = createIllustration(
  'A crew of four rowing, seen from above',
  ['#0E6E84', '#16A0A0'],
  [
    ripples,
    groupShapes(
      'translate(480 270) rotate(-16)',
      fillPath('M-400 0q400 -68 800 0q-400 68 -800 0z', '#FFF8EE'),
      repeatShape(4, drawRower),
    ),
  ],
);

function drawSwimmer(x: number, y: number, skin: string, cap: string): string {
  return groupShapes(
    `translate(${x} ${y})`,
    repeatShape(9, (index) =>
      drawCircle(
        -210 - getNoise(index) * 70,
        getNoise(index + 9) * 64 - 32,
        7 + (index % 4) * 4,
        '#FFFFFF90',
      ),
    ),
    strokePath('M-34 -22l50 -16l74 8M-34 22l-36 28l-50 -10M-120 -11l-96 -7M-120 11l-90 9', skin, 18),
    drawRect(-134, -25, 112, 50, '#12275A', 22),
    drawCircle(2, 0, 23, cap),
  );
}

export const swimming = createIllustration(
  'Three swimmers racing in their lanes',
  ['#38B6F0', '#1787D4'],
  [
    ripples,
    repeatShape(80, (index) =>
      drawRect((index % 40) * 24, index < 40 ? 172 : 352, 20, 16, index % 8 < 4 ? '#FFFFFF' : '#F2554A', 6),
    ),
    drawSwimmer(380, 86, '#F0BE98', '#FFFFFF'),
    drawSwimmer(570, 270, '#A86B44', '#FFC857'),
    drawSwimmer(440, 452, '#D99C6E', '#F2554A'),
  ],
);
