import { join } from 'node:path';
import type { Context } from '../../context';
import { drawDefaultIcon } from '../../default-icon';

async function resizeToPng(source: string | Buffer, size: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // iOS draws transparent pixels black.
  return sharp(source).resize(size, size).flatten({ background: '#fff' }).png().toBuffer();
}

/** The campus's `icon.png` at `size` pixels, or a mortarboard on the brand colour if that file is unreadable. */
export function renderIcon({ campus, log }: Context, size: number): Promise<Buffer> {
  return resizeToPng(join(campus.directory, 'icon.png'), size).catch((error: unknown) => {
    log.warn({ err: error }, 'icon.png in CAMPUS_DIR is unreadable; serving the default icon');
    return resizeToPng(drawDefaultIcon(campus.profile.brandColor), size);
  });
}
