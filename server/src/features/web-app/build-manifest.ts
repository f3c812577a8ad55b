import type { CampusProfile } from '@campus/core/features/config/contract';

const APP_PATH = '/app/';

export function buildManifest({ name, shortName, brandColor }: CampusProfile): object {
  return {
    id: APP_PATH,
    scope: APP_PATH,
    start_url: APP_PATH,
    name,
    short_name: shortName,
    display: 'standalone',
    theme_color: brandColor,
    background_color: brandColor,
    icons: [192, 512].map((size) => ({
      src: `/icons/${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose: 'any maskable',
    })),
    shortcuts: [
      { name: 'Schedule', url: `${APP_PATH}schedule` },
      { name: 'Map', url: `${APP_PATH}map` },
      { name: 'Shuttles', url: `${APP_PATH}shuttles` },
    ],
  };
}
