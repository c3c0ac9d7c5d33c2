import type { Page } from '@playwright/test';

const KEY_MS = 4;
const SCAN_MS = 200;

const ENDINGS = { enter: ['Enter'], crlf: ['Enter', 'Enter'], tab: ['Tab'] };

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Types five codes a second. Like a real scanner, it never waits for the page to keep up. */
export async function scanByHand(
  page: Page,
  codes: string[],
  ending: keyof typeof ENDINGS = 'enter',
) {
  const devtools = await page.context().newCDPSession(page);
  const sent: Promise<unknown>[] = [];
  for (const code of codes) {
    const nextScan = pause(SCAN_MS);
    for (const key of [...code, ...ENDINGS[ending]]) {
      const { text, windowsVirtualKeyCode } = {
        Enter: { text: '\r', windowsVirtualKeyCode: 13 },
        Tab: { text: '', windowsVirtualKeyCode: 9 },
      }[key] ?? { text: key };
      for (const type of ['keyDown', 'keyUp'] as const) {
        sent.push(
          devtools.send('Input.dispatchKeyEvent', { type, key, text, windowsVirtualKeyCode }),
        );
      }
      await pause(KEY_MS);
    }
    await nextScan;
  }
  await Promise.all(sent);
}

export async function slowDown(page: Page, rate: number) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate });
}
