import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { SetupError } from '../../settings';

const ICON_SIZE = 1024;
// Android shows only the middle two thirds of an adaptive icon.
const MARGIN = 170;
const cornerMask = Buffer.from(
  `<svg width="${ICON_SIZE}" height="${ICON_SIZE}"><rect width="100%" height="100%" rx="230"/></svg>`,
);

/** Derives the launcher icons and the splash image from the campus's one icon. */
export async function drawIcons(iconPath: string, outputDirectory: string): Promise<void> {
  const resizeIcon = (size: number): Sharp => sharp(iconPath).resize(size, size);
  await Promise.all([
    resizeIcon(ICON_SIZE).toFile(join(outputDirectory, 'icon.png')),
    resizeIcon(ICON_SIZE - 2 * MARGIN)
      .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, extendWith: 'copy' })
      .toFile(join(outputDirectory, 'adaptive-icon.png')),
    resizeIcon(ICON_SIZE)
      .composite([{ input: cornerMask, blend: 'dest-in' }])
      .toFile(join(outputDirectory, 'splash.png')),
  ]).catch((error: Error) => {
    throw new SetupError(
      `${iconPath} must be a PNG of ${ICON_SIZE} by ${ICON_SIZE} pixels: ${error.message}`,
    );
  });
}
