import { read } from './testPictures';

// All people, firms and numbers are made up.
const ADDRESS = 'Primalac:\nMarko Petrović\nNjegoševa 28\n81400 Nikšić';
const numberAfterAddress = (rest: string) => read(`${ADDRESS}\n${rest}`).trackingNumber;

describe('the printed tracking number', () => {
  test.each([
    ['RB100000051ME', 'RB100000051ME'],
    ['RB 100 000 051 ME', 'RB100000051ME'],
    ['0998 0000 0200 33', '09980000020033'],
    ['1Z999AA10123456784', '1Z999AA10123456784'],
    ['Broj pošiljke: ZK-204817', 'ZK204817'],
    ['Br. pošiljke      RB100000051ME', 'RB100000051ME'],
    ['Tracking number\n123456789', '123456789'],
    ['Barcode No. 123456789', '123456789'],
    ['Broj pošiljke / Tracking no.: 123456789', '123456789'],
    ['Broj pošiljke: 123456789\n\n77001234567890', '123456789'],
    ['RB100000051ME\nOtkupnina: 35,50\nRB100000051ME', 'RB100000051ME'],
    ['Referenca: 4400123456\nRB100000051ME', 'RB100000051ME'],
  ])('of %j is %s', (rest, number) => {
    expect(numberAfterAddress(rest)).toBe(number);
  });

  test.each([
    ['a reference', 'Referentni broj: RB100000051ME'],
    ['a reference under its caption', 'Referenca\n4400123456'],
    ['a reference with its caption run in', 'REF4400123456'],
    ['an order number', 'Narudžba #4400123456'],
    ['a number under an unknown caption', 'Ugovor:\n4400123456'],
    ['a number under unknown words', 'Loyalty card no\n4400123456'],
    ['a phone', '0038267123456'],
    ['a phone without its plus', '382 67 123 456'],
    ['a phone with a digit too many', '067 123 4567'],
    ['a postcode', '81000'],
    ['a bank account', '510-12345678-58'],
    ['a bank account without hyphens', '510000001234567858'],
    ['an IBAN', 'ME25 5100 0000 1234 5678 58'],
    ['a date and time', '20270105 1405'],
    ['a count of parcels', 'Broj paketa: 2'],
    ['one of two', 'RB100000051ME\n\nRB100000052ME'],
    ['one that was read in two ways', 'Broj pošiljke: RB100000051ME\n\nRB100000057ME'],
  ])('is never %s', (_, rest) => {
    expect(numberAfterAddress(rest)).toBeUndefined();
  });
});
