import { getIcon, getManifest } from '@campus/core/features/web-app/contract';
import type { Feature } from '../../feature';
import { heldRoute } from '../../http/held-route';
import { route } from '../../http/route';
import { buildManifest } from './build-manifest';
import { renderIcon } from './render-icon';

export const webApp: Feature = {
  routes(context) {
    const icons: Record<string, Promise<Buffer>> = {};
    return [
      heldRoute(context, getManifest, [], () => JSON.stringify(buildManifest(context.campus.profile))),
      route(getIcon, ({ input: { fileName }, reply }) => {
        reply.header('cache-control', 'public, max-age=86400');
        return (icons[fileName] ??= renderIcon(context, parseInt(fileName, 10)));
      }),
    ];
  },
};
