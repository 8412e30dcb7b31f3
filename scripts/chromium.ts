import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Each starts a process for every window, which took a seventh of the browser tests' time. */
const COSTLY_FEATURES = ['SpareRendererForSitePerProcess', 'WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
/** Chromium reads only the last such list, so these repeat Playwright's: they call outside hosts, or upset its control. */
const UNWANTED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'AvoidCorsURLLoaderRestartOnRedirect',
];

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = [
    process.env.CHROMIUM_PATH ?? '',
    ...['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
      folders.map((folder) => join(folder, name)),
    ),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ].find(existsSync);
  if (!found) throw new Error('No Chromium was found. Install it, or set CHROMIUM_PATH.');
  return found;
}

/** The system's Chromium, with its popup blocker on as users have it. */
export const launchChromium = (): Promise<Browser> =>
  chromium.launch({
    executablePath: findChromium(),
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    // With no GPU at hand, Chromium's emulation of one costs more than drawing without it.
    args: [
      '--disable-quic',
      '--disable-gpu',
      `--disable-features=${[...COSTLY_FEATURES, ...UNWANTED_FEATURES].join()}`,
    ],
  });
