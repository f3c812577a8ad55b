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

const brightColors = ['#F26B5B', '#FFC857', '#4FB6A5', '#F4EBDD', '#5B8DEF', '#E98FB0', '#F29E4C'];

function drawShelf(row: number): string {
  const baseline = 166 + row * 176;
  const books = repeatShape(22, (column) => {
    const noise = getNoise(row * 31 + column);
    const [x, height] = [column * 44, 96 + noise * 50];
    if (noise < 0.1) return '';
    const spine = drawRect(
      x,
      baseline - height,
      39,
      height,
      pickColor(brightColors, column * 3 + row * 2),
      4,
    );
    return spine + drawRect(x + 8, baseline - height + 18, 23, 6 + (column % 3) * 10, '#00000026', 2);
  });
  return books + drawRect(0, baseline, 960, 14, '#B98455');
}

export const bookshelves = createIllustration(
  'Shelves of colorful books around a moonlit window',
  ['#2A2140', '#1C1730'],
  [
    repeatShape(3, drawShelf),
    fillPath('M340 540V210a140 140 0 0 1 280 0v330z', '#F4EBDD'),
    fillPath('M358 500V210a122 122 0 0 1 244 0v290z', '#1B3274'),
    drawCircle(536, 196, 40, '#FFE9A8'),
    drawCircle(520, 184, 34, '#1B3274'),
    repeatShape(18, (index) =>
      drawCircle(372 + getNoise(index) * 216, 170 + getNoise(index + 50) * 300, 2, '#FFFFFF'),
    ),
    strokePath('M480 90v410M360 290h240', '#F4EBDD', 10),
  ],
);

export const bus = createIllustration(
  'A blue electric bus among green hills',
  ['#8FD0F2', '#EAF8F3'],
  [
    drawCircle(800, 110, 56, '#FFE08A'),
    drawRect(110, 80, 190, 34, '#FFFFFFCC', 17),
    fillPath('M0 290q200 -140 430 -40t530 -40v330H0z', '#9AD3A5'),
    fillPath('M0 350q300 -70 520 -10t440 -30v230H0z', '#5FB27D'),
    drawRect(0, 412, 960, 128, '#3C465A'),
    repeatShape(7, (index) => drawRect(20 + index * 144, 484, 76, 9, '#F4EBDD', 4)),
    drawRect(330, 176, 220, 30, '#DCE6F5', 12),
    drawRect(210, 196, 540, 216, '#1A56B0', 36),
    repeatShape(4, (index) => drawRect(236 + index * 96, 224, 84, 84, '#D5EEFB', 12)),
    drawRect(626, 224, 100, 160, '#D5EEFB', 12),
    fillPath('M484 318l-34 48h24l-8 36l38 -52h-24z', '#FFD24D'),
    repeatShape(
      2,
      (index) =>
        drawCircle(316 + index * 256, 412, 44, '#1A1F2C') + drawCircle(316 + index * 256, 412, 18, '#DCE6F5'),
    ),
  ],
);

export const solarPanels = createIllustration(
  'Rows of solar panels under a low sun',
  ['#FF9E6B', '#FFE7B0'],
  [
    repeatShape(3, (index) => drawCircle(480, 220, 130 + index * 70, '#FFFFFF22')),
    drawCircle(480, 220, 88, '#FFF6D6'),
    fillPath('M0 300q240 -80 480 -14t480 -30v284H0z', '#7BAE6B'),
    repeatShape(3, (index) =>
      groupShapes(
        `translate(${70 + index * 304} 320) skewX(-16)`,
        drawRect(120, 150, 16, 50, '#35513A'),
        drawRect(0, 0, 270, 162, '#E9F0FA', 8),
        repeatShape(15, (cell) =>
          drawRect(
            7 + (cell % 5) * 52,
            7 + Math.floor(cell / 5) * 50,
            48,
            47,
            cell % 4 ? '#1F4C9C' : '#3B72CF',
            3,
          ),
        ),
      ),
    ),
  ],
);

export const noodleBowl = createIllustration(
  'A bowl of noodles with egg and greens, seen from above',
  ['#E4573F', '#C93F36'],
  [
    repeatShape(12, (index) => drawRect(index * 84, 0, 42, 540, '#FFFFFF0D')),
    drawCircle(492, 284, 226, '#00000026'),
    drawCircle(480, 270, 224, '#FFF8EE'),
    drawCircle(480, 270, 190, '#E2A14B'),
    repeatShape(6, (index) =>
      strokePath(
        `M${330 + index * 18} 300a${110 - index * 18} ${110 - index * 18} 0 1 0 ${110 - index * 18} -${110 - index * 18}`,
        '#FFE6A3',
        11,
      ),
    ),
    repeatShape(4, (index) =>
      groupShapes(
        `translate(430 250) rotate(${-86 + index * 26})`,
        fillPath('M0 0q-48 -80 0 -136q48 56 0 136z', index % 2 ? '#3E9457' : '#62B566'),
      ),
    ),
    repeatShape(
      2,
      (index) =>
        drawCircle(548 + index * 54, 178 + index * 80, 48, '#FFFFFF') +
        drawCircle(548 + index * 54, 178 + index * 80, 25, '#FFA41F'),
    ),
    strokePath('M760 60l50 430M812 56l34 432', '#33201A', 13),
  ],
);

export const piano = createIllustration(
  'Music notes rising from piano keys',
  ['#3A1C71', '#B24C8E'],
  [
    repeatShape(5, (index) => strokePath(`M0 ${170 + index * 24}q240 -130 480 -30t480 -50`, '#FFFFFF38', 3)),
    repeatShape(5, (index) =>
      groupShapes(
        `translate(${110 + index * 170} ${210 + (index % 2) * 50}) rotate(-8)`,
        fillPath('M14 0v-116l82 -16v116h-10v-86l-62 12v90z', pickColor(brightColors, index + 6)),
        drawCircle(0, 0, 24, pickColor(brightColors, index + 6)),
        drawCircle(72, -16, 24, pickColor(brightColors, index + 6)),
      ),
    ),
    repeatShape(15, (index) => drawRect(index * 64 + 2, 350, 60, 210, '#FFF9F2', 8)),
    repeatShape(14, (index) =>
      [2, 6].includes(index % 7) ? '' : drawRect(index * 64 + 45, 346, 38, 118, '#1E1233', 6),
    ),
  ],
);

export const graduationCaps = createIllustration(
  'Graduation caps and confetti in a blue sky',
  ['#3F87E0', '#CBE8FB'],
  [
    repeatShape(70, (index) =>
      groupShapes(
        `translate(${getNoise(index) * 960} ${getNoise(index + 99) * 540}) rotate(${index * 37})`,
        drawRect(0, 0, 18, 8, pickColor(brightColors, index), 2),
      ),
    ),
    ...[
      'translate(480 250) rotate(-12) scale(1.5)',
      'translate(160 370) rotate(18) scale(.8)',
      'translate(810 150) rotate(24) scale(.75)',
    ].map((transform) =>
      groupShapes(
        transform,
        fillPath('M-64 10v56q64 40 128 0v-56z', '#101B36'),
        fillPath('M-124 0l124 -50l124 50l-124 50z', '#1E2F5A'),
        strokePath('M0 0l92 12v56', '#FFC857', 5),
        drawRect(84, 62, 16, 34, '#FFC857', 6),
      ),
    ),
  ],
);
