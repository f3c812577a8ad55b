import type { Device, DeviceLinks } from '../device';

export const isApple = /iPhone|iPad|Macintosh/.test(navigator.userAgent);

function openPage(url: string): Promise<void> {
  open(url, '_blank', 'noopener,noreferrer');
  return Promise.resolve();
}

export const links: DeviceLinks = {
  openPage,
  // A page can't tell whether another app is installed, so it follows only links that any system takes.
  async openOutside(url) {
    if (/^https?:/i.test(url)) await openPage(url);
    else if (/^(tel|mailto):/i.test(url)) location.assign(url);
    else return false;
    return true;
  },
  openMaps: ({ lat, lng }) =>
    openPage(
      isApple
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
        : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=walking`,
    ),
  openSettings: () => Promise.resolve(false),
};

export const share: Device['share'] = async (link) => {
  if (!navigator.share) return navigator.clipboard.writeText(link.url).then(() => 'copied');
  return navigator.share(link).then(
    () => 'shared',
    () => 'cancelled',
  );
};
