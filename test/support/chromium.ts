import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const candidates = [
  ...(process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name))),
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
if (!executablePath) throw new Error('Chromium was not found. Install it, or name it in CHROMIUM_PATH.');

/** The machine's own Chromium, which can reach no host but this one. */
export const launchOptions = {
  executablePath,
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--enable-unsafe-swiftshader',
    // Preloading the address bar's popups costs almost a second of CPU in each browser context.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,PreloadTopChromeWebUI,PaintHolding,MediaRouter',
  ],
};
