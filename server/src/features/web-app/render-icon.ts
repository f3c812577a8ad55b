import { join } from 'node:path';
import type { Context } from '../../context';

const buildDefaultIcon = (brandColor: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512">
    <path d="M0 0h512v512H0z" fill="${brandColor}"/>
    <path d="m256 150 156 72-156 72-156-72zm-92 128 92 42 92-42v50c-44 46-140 46-184 0z" fill="#fff"/>
  </svg>`);

async function resizeToPng(source: string | Buffer, size: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // iOS draws transparent pixels black.
  return sharp(source).resize(size, size).flatten({ background: '#fff' }).png().toBuffer();
}

/** The campus's `icon.png` at `size` pixels, or a mortarboard on the brand colour if that file is unreadable. */
export function renderIcon({ campus, log }: Context, size: number): Promise<Buffer> {
  return resizeToPng(join(campus.folder, 'icon.png'), size).catch((error: unknown) => {
    log.warn({ err: error }, 'icon.png in CAMPUS_DIR is unreadable; serving the default icon');
    return resizeToPng(buildDefaultIcon(campus.profile.brandColor), size);
  });
}
