import { parseLabel } from '../label';
import { read, readMerged } from './testPictures';

// All people, firms and numbers are made up.
const MARKO = { recipientName: 'Marko Petrović', address: 'Njegoševa 28', city: 'Nikšić' };

describe.each([
  ['apart', read],
  ['merged', readMerged],
])('with columns read %s', (_, readLabel) => {
  test('an amount after a count or a date belongs to the caption above it', () => {
    expect(
      readLabel(`
        Masa: 1,20 kg           Otkupnina:
        Paket: 1/1                 35,50 €`),
    ).toStrictEqual({ codAmount: 3550 });
    expect(
      readLabel(`
        Poštarina: 2,50 €         Iznos otkupa
        Preuzeto: 22.07.2027           35,50 €`),
    ).toStrictEqual({ codAmount: 3550 });
  });

  test('a weight after the COD does not hide it', () => {
    expect(readLabel('COD 35,50        13,32 kg')).toStrictEqual({ codAmount: 3550 });
  });

  test.each([
    `Weight     Insured value   Cash on delivery
     1,90 kg    EUR 32,00       EUR 35,50`,
    `Otkupnina       Uplatiti na račun
     35,50 €         510-12345678-58`,
  ])('the COD is found in the table %j', (table) => {
    expect(readLabel(`     ${table}`)).toStrictEqual({ codAmount: 3550 });
  });

  test('"Ship date" is no part of the name beside it', () => {
    expect(readLabel('FROM: Modni Kutak      SHIP DATE: 23.03.2027')).toStrictEqual({
      senderName: 'Modni Kutak',
    });
  });
});

describe('merged columns', () => {
  test('yield nothing when their headings were not recognised', () => {
    expect(
      readMerged(`
        Ana Ilić            Marko Petrović
        Mediteranska 4      Njegoševa 28
        85310 Budva
        069 654 321`),
    ).toStrictEqual({});
  });

  test('leave out a street that cannot be parted', () => {
    expect(
      readMerged(`
        Primalac                  Pošiljalac
        Marko Petrović            Kutak d.o.o.
        Bulevar Svetog Petra      Ulica Vasa Raičkovića 56
        Cetinjskog 101
        81400 Nikšić              85310 Budva`),
    ).toStrictEqual({
      recipientName: 'Marko Petrović',
      city: 'Nikšić',
      senderName: 'Kutak d.o.o.',
    });
  });

  test('give nobody a phone that a speck stretches across both', () => {
    expect(
      readMerged(`
        Primalac                Pošiljalac
        Marko Petrović          Ana Ilić
        Njegoševa 28            Barska 5
        81400 Nikšić            85310 Budva
        |                       069 654 321`),
    ).toStrictEqual({ ...MARKO, senderName: 'Ana Ilić' });
  });

  test('part two names after the surname', () => {
    expect(
      readMerged(`
        Primalac              Pošiljalac
        Igor Popović-Ilić     Ana Marija Lekić`),
    ).toStrictEqual({ recipientName: 'Igor Popović-Ilić', senderName: 'Ana Marija Lekić' });
  });

  test("are parted even if a speck stretches the headings to the label's edge", () => {
    expect(
      readMerged(`
        Primalac                Pošiljalac                   |
        Marko Petrović          Ana Ilić
        Njegoševa 28            Barska 5
        81400 Nikšić            85310 Budva`),
    ).toStrictEqual({ ...MARKO, senderName: 'Ana Ilić' });
  });
});

describe('scraps from the far side of the label', () => {
  test.each([
    ['Marko Petrović', 'Njegoševa 28              R1 4'],
    ['Marko Petrović            i.', 'Njegoševa 28              zi'],
    ['Marko Petrović            R1 4', 'roni PO\nNjegoševa 28'],
    ['TT a na Ruta\nMarko Petrović', 'Njegoševa 28'],
    ['MASRAASNISNINNISNNON\nMarko Petrović', 'Njegoševa 28'],
    ['Marko Petrović            :', 'Njegoševa 28_'],
  ])('are left out of %j and %j', (name, street) => {
    expect(readMerged(`Primalac:\n${name}\n${street}\n81400 Nikšić`)).toStrictEqual(MARKO);
  });

  test.each(['Njegoševa 28 a', 'Njegoševa 28 L2', 'Njegoševa 28 st. 4', 'Blok 5 ul. 12'])(
    'are not the end of %j',
    (street) => {
      expect(read(`Za: Ana Ilić\n${street}\nBar`).address).toBe(street);
    },
  );

  test('are not a currency or the end of a phone', () => {
    expect(read('Otkupnina: 35 Ft')).toStrictEqual({});
    expect(read('Za: Ana Ilić\nTelefon 067 123 456 i').recipientPhone).toBe('+38267123456');
  });

  test('are not a name when the tops of the letters are read twice', () => {
    expect(
      parseLabel([
        { text: 'Primalac:', x: 99, y: 769, width: 136, height: 25 },
        { text: 'Su ž Ruta', x: 105, y: 804, width: 907, height: 23 },
        { text: 'Marko Petrović', x: 98, y: 816, width: 314, height: 45 },
      ]),
    ).toStrictEqual({ recipientName: 'Marko Petrović' });
  });
});
