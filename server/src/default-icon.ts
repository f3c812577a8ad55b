/** An SVG of a mortarboard on the brand colour, for a campus that has supplied no icon. */
export const drawDefaultIcon = (brandColor: string): Buffer =>
  Buffer.from(`<svg width="1024" height="1024" viewBox="-22 -22 140 140" fill="#fff">
    <rect x="-22" y="-22" width="140" height="140" fill="${brandColor}"/>
    <path d="M48 18 90 38 48 58 6 38ZM24 53 48 64.5 72 53V67Q48 86 24 67Z"/>
    <rect x="82" y="38" width="4" height="28" rx="2"/>
  </svg>`);
