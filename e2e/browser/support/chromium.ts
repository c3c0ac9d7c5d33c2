import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { listen } from '../../../server/listen';

const onPath = (name: string) =>
  (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name));

/** `CHROMIUM`, else one on the PATH, else Playwright's own. With a picture, that is what the camera sees. */
export function launchOptions(cameraPicture?: string): LaunchOptions {
  const installed = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(onPath)
    .find(existsSync);
  return {
    executablePath: process.env.CHROMIUM ?? installed,
    args: [
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      ...(cameraPicture ? [`--use-file-for-fake-video-capture=${cameraPicture}`] : []),
    ],
  };
}

/** A JPEG of one label of the stand-in's labels page, on a parcel. A wider view is from further away. */
export async function labelPicture(
  browser: Browser,
  standInUrl: string,
  trackingNumber: string,
  { viewWidth = 480, hidden }: { viewWidth?: number; hidden?: 'bars' | 'qr' } = {},
) {
  const page = await browser.newPage({
    viewport: { width: viewWidth, height: (viewWidth * 4) / 3 },
    deviceScaleFactor: 2.5,
  });
  await page.goto(`${standInUrl}/labels`);
  await page.addStyleTag({
    content: `h1, body > p, article:not(#${trackingNumber}) { display: none } .${hidden} { visibility: hidden }
      html, body { background: #b98d5a }
      article { position: fixed; inset: 0; margin: auto; width: 380px; height: fit-content; background: #fff }`,
  });
  const picture = await page.screenshot({ type: 'jpeg', quality: 90 });
  await page.close();
  return picture;
}

/** Makes a picture for Chromium's own fake camera. One JPEG is a valid `.mjpeg` video. */
export async function photographLabel(trackingNumber: string, path: string, hidden: 'bars' | 'qr') {
  const [standIn, browser] = await Promise.all([listen(), chromium.launch(launchOptions())]);
  try {
    const options = { viewWidth: 720, hidden };
    await writeFile(path, await labelPicture(browser, standIn.url, trackingNumber, options));
  } finally {
    await Promise.all([standIn.close(), browser.close()]);
  }
}
