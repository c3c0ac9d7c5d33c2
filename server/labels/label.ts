import { toSVG } from 'bwip-js/node';
import { html, raw } from 'hono/html';
import { formatAmount } from '../../src/utils/domain/money';
import { formatPhone } from '../../src/utils/domain/phone';
import { PLACES } from '../../src/utils/domain/places';
import { DEMO_SENDER, type DemoParcel } from '../demo/parcels';

/** Code 128 holds ASCII, and a longer number would make its bars too thin for a camera. */
const FITS_BARCODE = /^[!-~]{1,30}$/;
const LONE_SURROGATE = /\p{Cs}/gu;

const barcode = (text: string) =>
  FITS_BARCODE.test(text) ? raw(toSVG({ bcid: 'code128', text, height: 14 })) : '';

const qrCode = (text: string) =>
  raw(toSVG({ bcid: 'qrcode', text: text.replace(LONE_SURROGATE, '\uFFFD') }));

function withPostcode(city: string): string {
  const postcode = PLACES.find(({ name }) => name === city)?.postcode;
  return postcode ? `${postcode} ${city}` : city;
}

/** The platform knows no weights, so each number gets a made-up one that never changes. */
function weightOf(trackingNumber: string): string {
  const sum = Buffer.from(trackingNumber).reduce((total, byte) => total + byte, 0);
  return formatAmount(30 + (sum % 16) * 15, { decimal: ',' });
}

const lines = (texts: (string | null | undefined)[]) =>
  texts.filter(Boolean).map((text) => html`<p>${text}</p>`);

function senderLines(senderName?: string | null) {
  const { name, address, city, phone } = DEMO_SENDER;
  if (senderName !== name) return [senderName];
  return [name, address, withPostcode(city), formatPhone(phone)];
}

/**
 * An A6 label, in the order in which a regional carrier prints its own. Text recognition reads a
 * QR code as stray letters, so it stands beside nothing that the form needs.
 */
export function label(parcel: DemoParcel) {
  const { trackingNumber, recipientName, address, city, recipientPhone, contentsNote } = parcel;
  const cod = formatAmount(parcel.codAmount, { decimal: ',', thousands: '.' });
  return html`<article id="${trackingNumber}" lang="cnr">
    <header>
      <p><b>Demo Dostava</b><br />Industrijska zona bb, Danilovgrad</p>
      <div class="qr">${qrCode(trackingNumber)}</div>
    </header>
    <div>
      <p class="caption">Pošiljalac:</p>
      ${lines(senderLines(parcel.senderName))}
    </div>
    <div class="code">
      <div class="bars">${barcode(trackingNumber)}</div>
      <h2>${trackingNumber}</h2>
    </div>
    <div class="recipient">
      <p class="caption">Primalac:</p>
      <p><b>${recipientName}</b></p>
      ${lines([address, withPostcode(city), formatPhone(recipientPhone)])}
    </div>
    <footer>
      <p>Uslugu plaća: pošiljalac</p>
      <p class="cod">Otkupnina: ${cod} €</p>
      ${lines([contentsNote && `Sadržaj: ${contentsNote}`, `Masa: ${weightOf(trackingNumber)} kg`])}
    </footer>
  </article>`;
}
