import {
  createIllustration,
  drawCircle,
  drawRect,
  fillPath,
  getNoise,
  groupShapes,
  pickColor,
  repeatShape,
  strokePath,
} from './shapes';

export const comet = createIllustration(
  'A comet over an observatory dome at night',
  ['#10173F', '#7B4B8F'],
  [
    repeatShape(90, (index) =>
      drawCircle(getNoise(index) * 960, getNoise(index + 200) * 400, 1 + (index % 3) * 0.7, '#FFFFFFCC'),
    ),
    fillPath('M596 176L940 -30l20 110z', '#9FE6FF30'),
    fillPath('M596 176L930 8l10 44z', '#D6F5FF70'),
    drawCircle(600, 174, 28, '#BDEEFF40'),
    drawCircle(600, 174, 13, '#FFFFFF'),
    fillPath('M0 430q160 -90 340 -30t620 -30v170H0z', '#33285C'),
    fillPath('M300 350a110 110 0 0 1 220 0z', '#E8E6F7'),
    fillPath('M424 241q46 40 48 109h30q-4 -80 -78 -109z', '#2A2557'),
    groupShapes('translate(466 286) rotate(-38)', drawRect(0, -13, 78, 26, '#FFC968', 5)),
    drawRect(290, 346, 240, 16, '#B9B4DA', 5),
    drawRect(306, 362, 208, 110, '#D2CEEA'),
    repeatShape(3, (index) => drawRect(338 + index * 58, 386, 28, 44, '#FFC968', 14)),
    fillPath('M0 500q400 -100 960 -10v50H0z', '#191538'),
  ],
);

const honeyColors = ['#FFC531', '#F7A81B', '#FFD970', '#FFC531', '#EE9412'];

export const bee = createIllustration(
  'A bee on a honeycomb',
  ['#FFF1C4', '#FFE291'],
  [
    repeatShape(54, (index) => {
      const row = Math.floor(index / 9);
      const [x, y] = [(index % 9) * 126 - (row % 2) * 63, row * 109];
      return fillPath(
        `M${x} ${y - 66}l57 33v66l-57 33l-57 -33v-66z`,
        pickColor(honeyColors, index * index + row),
      );
    }),
    drawCircle(480, 270, 196, '#FFF8E1'),
    groupShapes(
      'translate(470 300) rotate(-14)',
      fillPath('M0 -40C-150 -110 -60 -220 0 -40z', '#A9DCF2'),
      fillPath('M0 -40C-20 -230 130 -150 0 -40z', '#C9ECFA'),
      fillPath('M-104 -14l-40 14l40 14z', '#33261A'),
      drawRect(-112, -62, 214, 124, '#FFB81C', 62),
      repeatShape(2, (index) => drawRect(-52 + index * 58, -62, 30, 124, '#33261A')),
      drawCircle(104, -4, 48, '#33261A'),
      drawCircle(120, -14, 9, '#FFFFFF'),
      strokePath('M104 -48q0 -36 22 -46M122 -44q14 -26 38 -26', '#33261A', 6),
    ),
  ],
);

function drawFlask(x: number, scale: number, liquid: string): string {
  return groupShapes(
    `translate(${x} 450) scale(${scale})`,
    fillPath('M-28 -260h56v90l84 142q12 28 -20 28h-184q-32 0 -20 -28l84 -142z', '#FFFFFF45'),
    fillPath('M-54 -108h108l48 82q6 16 -12 16h-180q-18 0 -12 -16z', liquid),
    drawRect(-38, -272, 76, 18, '#FFFFFFCC', 9),
    repeatShape(7, (index) =>
      drawCircle(getNoise(index + x) * 36 - 18, -44 - index * 48, 6 + (index % 3) * 3, '#FFFFFF99'),
    ),
  );
}

export const flasks = createIllustration(
  'Three laboratory flasks of bright liquid',
  ['#0B5563', '#16929A'],
  [
    drawCircle(480, 300, 270, '#FFFFFF12'),
    drawCircle(480, 300, 400, '#FFFFFF0C'),
    drawFlask(230, 0.72, '#FFD166'),
    drawFlask(480, 1.15, '#FF7B8A'),
    drawFlask(738, 0.82, '#9BF0C8'),
    drawRect(0, 450, 960, 90, '#083C48'),
  ],
);

export const rover = createIllustration(
  'A six-wheeled rover in a red desert',
  ['#F7B58A', '#FDE9D0'],
  [
    drawCircle(730, 130, 64, '#FFF7EA'),
    fillPath('M0 330l70 -130h130l60 100h380l60 -70h150l50 60h60v250H0z', '#E08A62'),
    fillPath('M0 410q300 -70 560 -20t400 -20v170H0z', '#BD5838'),
    strokePath('M546 300V186M396 296l-24 -80', '#3A3550', 10),
    drawCircle(370, 210, 13, '#E6483D'),
    drawRect(504, 140, 104, 56, '#FFFFFF', 16),
    repeatShape(2, (index) => drawCircle(540 + index * 40, 168, 13, '#1A56B0')),
    drawRect(350, 286, 260, 84, '#FFFFFF', 18),
    drawRect(374, 308, 112, 22, '#1A56B0', 8),
    strokePath('M340 428l60 -66h160l60 66M480 362v66', '#3A3550', 12),
    repeatShape(
      3,
      (index) =>
        drawCircle(340 + index * 140, 432, 46, '#2A263D') + drawCircle(340 + index * 140, 432, 18, '#D9D6E8'),
    ),
  ],
);
