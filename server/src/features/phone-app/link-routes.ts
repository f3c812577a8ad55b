import { getAndroidLinks, getAppleLinks } from '@campus/core/features/phone-app/contract';
import type { Context } from '../../context';
import { heldRoute } from '../../http/held-route';
import type { Route } from '../../http/route';

/** Every screen but bare /app/, where a browser's sign-in returns and must stay in the browser. */
export const appLinkPatterns = { apple: '/app/?*', android: '/app/..*' };

export function createLinkRoutes(context: Context): Route[] {
  const { id, appleTeamId, androidFingerprints } = context.campus.phoneApp ?? {};
  const appleApps = appleTeamId
    ? [{ appIDs: [`${appleTeamId}.${id}`], components: [{ '/': appLinkPatterns.apple }] }]
    : [];
  const androidApps = androidFingerprints
    ? [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: id,
            sha256_cert_fingerprints: androidFingerprints,
          },
        },
      ]
    : [];
  return [
    heldRoute(context, getAppleLinks, [], () => JSON.stringify({ applinks: { details: appleApps } })),
    heldRoute(context, getAndroidLinks, [], () => JSON.stringify(androidApps)),
  ];
}
