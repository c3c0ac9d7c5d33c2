import { toSVG } from 'bwip-js/node';
import { html, raw } from 'hono/html';
import type { Shipment } from '../../src/utils/domain/model';
import { formatAmount } from '../../src/utils/domain/money';
import { formatPhone } from '../../src/utils/domain/phone';

const symbol = (bcid: string, text: string) =>
  raw(toSVG({ bcid, text, ...(bcid === 'code128' && { height: 14 }) }));

const label = (shipment: Shipment) =>
  html`<article id="${shipment.trackingNumber}">
    <div class="bars">${symbol('code128', shipment.trackingNumber)}</div>
    <h2>${shipment.trackingNumber}</h2>
    <div class="qr">${symbol('qrcode', shipment.trackingNumber)}</div>
    <p>
      <b>${shipment.recipientName}</b><br />${shipment.address}<br />${shipment.city}<br />
      ${formatPhone(shipment.recipientPhone)}
    </p>
    <p>Otkupnina: <b>${formatAmount(shipment.codAmount, { decimal: ',', thousands: '.' })} €</b></p>
  </article>`;

export const labelsPage = (shipments: Shipment[]) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Demo labels</title>
      <link rel="icon" href="data:," />
      <style>
        body {
          font:
            16px/1.4 system-ui,
            sans-serif;
          margin: 24px;
          background: #fff;
          color: #000;
        }
        main {
          display: grid;
          grid-template-columns: repeat(auto-fill, 380px);
          gap: 48px;
        }
        article {
          border: 1px solid;
          padding: 24px 32px 8px;
          break-inside: avoid;
        }
        h2 {
          margin: 0 0 16px;
          font: bold 20px monospace;
          text-align: center;
        }
        .qr {
          float: right;
          width: 88px;
        }
      </style>
      <h1>Demo labels</h1>
      <p>Scan one from the screen or from paper. All people and numbers are made up.</p>
      <main>${shipments.map(label)}</main>
    </html>`;
