import { html } from 'hono/html';
import type { DemoParcel } from '../demo/parcels';
import type { Platform } from '../platform/state';
import { labelGroups } from './groups';
import { label } from './label';

/** Counted per group, so that thousands of generated parcels push no other group off the page. */
const PAGE_SIZE = 48;

const STYLE = html`<style>
  body {
    font:
      16px/1.25 Arial,
      'Liberation Sans',
      sans-serif;
    margin: 24px;
    background: #fff;
    color: #000;
  }
  h1 {
    margin: 40px 0 16px;
    font-size: 24px;
    overflow-wrap: anywhere;
    break-after: avoid;
  }
  a {
    padding: 14px 8px;
  }
  section {
    display: grid;
    grid-template-columns: repeat(auto-fill, min(380px, 100%));
    gap: 48px;
  }
  article {
    box-sizing: border-box;
    min-height: 536px;
    border: 1px solid;
    overflow-wrap: anywhere;
    break-inside: avoid;
  }
  article > * {
    padding: 8px 20px;
  }
  article > * + * {
    border-top: 1px solid;
  }
  article p {
    margin: 0;
  }
  h2 {
    margin: 6px 0 0;
    font-size: 20px;
    letter-spacing: 1px;
    text-align: center;
  }
  svg {
    display: block;
  }
  header {
    font-size: 14px;
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 24px;
  }
  .qr {
    flex: 0 0 76px;
  }
  .code {
    padding: 10px 32px 4px;
  }
  .bars svg {
    max-height: 84px;
    margin: auto;
  }
  .caption {
    font-size: 16px;
    font-weight: bold;
  }
  .recipient {
    font-size: 20px;
  }
  .cod {
    font-size: 20px;
    font-weight: bold;
  }
</style>`;

function group(heading: string, parcels: DemoParcel[], page: number) {
  const shown = parcels.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  if (shown.length === 0) return '';
  const pages = Math.ceil(parcels.length / PAGE_SIZE);
  const pager = html`<p>
    Page ${page} of ${pages} ${page > 1 && html`<a href="?page=${page - 1}">Previous</a>`}
    ${page < pages && html`<a href="?page=${page + 1}">Next</a>`}
  </p>`;
  return html`<h1>${heading} (${parcels.length})</h1>
    ${pages > 1 && pager}
    <section>${shown.map(label)}</section>`;
}

/** One label alone, for the demo's camera. */
export function labelPage(platform: Platform, number?: string) {
  const parcel = labelGroups(platform)
    .flatMap(([, parcels]) => parcels)
    .find(({ trackingNumber }) => trackingNumber === number);
  return parcel && html`<!doctype html>${STYLE}${label(parcel)}`;
}

/** A page number that is missing or out of range gives the nearest page. */
export function labelsPage(platform: Platform, asked = '') {
  const groups = labelGroups(platform);
  const last = Math.ceil(Math.max(...groups.map(([, parcels]) => parcels.length)) / PAGE_SIZE);
  const page = Math.max(1, Math.min(parseInt(asked, 10) || 1, last));
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Demo labels</title>
      <link rel="icon" href="data:," />
      ${STYLE}
      <p>
        <b>Demo labels.</b> Scan one from the screen or from paper. All people and numbers are made
        up.
      </p>
      ${groups.map(([heading, parcels]) => group(heading, parcels, page))}
    </html>`;
}
