import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type LaunchOptions } from '@playwright/test';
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

/** Photographs a label of the stand-in's labels page. One JPEG is a valid `.mjpeg` video. */
export async function photographLabel(
  trackingNumber: string,
  path: string,
  hidden?: 'bars' | 'qr',
) {
  const [standIn, browser] = await Promise.all([listen(), chromium.launch(launchOptions())]);
  try {
    const page = await browser.newPage({
      viewport: { width: 720, height: 960 },
      deviceScaleFactor: 2.5,
    });
    await page.goto(`${standIn.url}/labels`);
    await page.addStyleTag({
      content: `h1, body > p, article:not(#${trackingNumber}) { display: none } .${hidden} { visibility: hidden }
        html, body { background: #b98d5a } article { position: fixed; inset: 340px 170px auto; background: #fff }`,
    });
    await page.screenshot({ path, type: 'jpeg', quality: 90 });
  } finally {
    await Promise.all([standIn.close(), browser.close()]);
  }
}
