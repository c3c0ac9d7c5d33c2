import { toSVG } from 'bwip-js/node';
import { newShipment } from '../../e2e/support/wire/bodies';
import { must, office, signedIn, standIn, useStandIn } from '../../e2e/support/wire/client';

useStandIn();

async function page(query = '') {
  const response = await fetch(`${standIn().url}/labels${query}`);
  expect(response.status).toBe(200);
  return response.text();
}

const all = (html: string, pattern: RegExp) => [...html.matchAll(pattern)].map(([, text]) => text);
const numbers = (html: string) => all(html, /<article id="([^"]+)"/g);
const headings = (html: string) => all(html, /<h1>(.+?)<\/h1>/g);
const labelOf = (html: string, number: string) =>
  html.split(`<article id="${number}"`)[1]?.split('</article>')[0] ?? '';

async function create(fields: object) {
  const operator = await signedIn('operator');
  await must(operator('POST /shipments', newShipment(fields)));
}

test("each of the demo company's parcels has a label with two codes, under a heading", async () => {
  const html = await page();
  expect(headings(html)).toEqual([
    'Route of courier@example.com (12)',
    'Route of courier2@example.com (2)',
    'In the warehouse (2)',
    'To receive: batch PG-1001 (5)',
    'To receive: in no batch (1)',
    'To receive: batch NK-1002 (2)',
    'Route of route@example.com (64)',
    'Not yet on the platform (2)',
  ]);
  expect(new Set(numbers(html)).size).toBe(74);
  expect(html.match(/<svg/g)).toHaveLength(148);
  expect(html).not.toMatch(/RB10000009\dME/);

  const label = labelOf(html, 'RB100000002ME');
  expect(label).toContain(toSVG({ bcid: 'code128', text: 'RB100000002ME', height: 14 }));
  expect(label).toContain(toSVG({ bcid: 'qrcode', text: 'RB100000002ME' }));
});

test('a label gives the sender, the number, the recipient and the amount, in that order', async () => {
  const label = labelOf(await page(), 'RB100000051ME');
  expect(all(label, /<(?:p|b|h2)\b[^>]*>([^<]+)/g)).toEqual([
    'Demo Dostava',
    'Pošiljalac:',
    'Primjer Shop',
    'Novaka Ramova 12',
    '81400 Nikšić',
    '068 000 100',
    'RB100000051ME',
    'Primalac:',
    'Milena Vujošević',
    'Vasa Raičkovića 18',
    '81000 Podgorica',
    '069 005 151',
    'Uslugu plaća: pošiljalac',
    'Otkupnina: 42,90 €',
    'Sadržaj: Odjeća',
    'Masa: 2,25 kg',
  ]);
});

test('a parcel created from its label moves to another heading, and is not shown twice', async () => {
  await create({ trackingNumber: 'RB100000051ME' });
  const html = await page();
  expect(headings(html).slice(-2)).toEqual([
    'To receive: created in the app (1)',
    'Not yet on the platform (1)',
  ]);
  expect(numbers(html).slice(-3)).toEqual(['RB100000148ME', 'RB100000051ME', 'RB100000052ME']);
});

test('markup in what people typed stays text', async () => {
  const typed = '"><i>Sin & sin</i>';
  await create({ recipientName: typed, address: typed, senderName: typed, trackingNumber: typed });
  await office('batches', { id: typed, expectedTrackingNumbers: ['RB100000046ME'] });
  const html = await page();
  expect(html).not.toMatch(/<i>/i);
  expect(html.match(/&quot;&gt;&lt;i&gt;Sin &amp; sin&lt;\/i&gt;/g)).toHaveLength(4);
});

test.each(['NIKŠIĆ1', '📦1', 'X'.repeat(100)])('%s gets a QR code and no bars', async (text) => {
  await create({ trackingNumber: text });
  const label = labelOf(await page(), text);
  expect(label.match(/<svg/g)).toHaveLength(1);
  expect(label).toContain(toSVG({ bcid: 'qrcode', text }));
});

test('a number with half an emoji does not break the page', async () => {
  await create({ trackingNumber: 'A\ud83d' });
  expect(numbers(await page())).toHaveLength(75);
});

test('thousands of parcels come in pages, and the first still has every other label', async () => {
  await office('reset', { inboundSize: 10_000 });
  const first = await page();
  expect(numbers(first)).toHaveLength(122);
  expect(numbers(first)).toContain('RB100000052ME');
  expect(first).toContain('<a href="?page=2">Next</a>');
  expect(numbers(await page('?page=2'))[0]).toBe('RB300000049ME');
  expect(numbers(await page('?page=999')).pop()).toBe('RB300010000ME');
}, 30_000);

test.each(['0', '-1', 'two'])('page %s is the first', async (asked) => {
  expect(numbers(await page(`?page=${asked}`))).toHaveLength(74);
});
