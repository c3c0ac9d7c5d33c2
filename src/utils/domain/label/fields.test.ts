import { parseLabel } from '../label';

// All people, firms and numbers are made up.
const read = (...texts: string[]) =>
  parseLabel(
    texts.map((text, row) => ({ text, x: 0, y: 30 * row, width: 10 * text.length, height: 20 })),
  );

describe('the COD', () => {
  test.each([
    [['Otkupnina: 1.234,50 €'], 123450],
    [['Otkupnina: 0,00'], 0],
    [['C.O.D. EUR 19.99'], 1999],
    [['Otkup 35 € Masa 2,00 kg'], 3500],
    [['35,50 € pouzećem'], 3550],
    [['Naknada za otkup: 1,00', 'Iznos otkupa: 35,50'], 3550],
    [['Otkupnina: 35,50 € (4.160,00 RSD)'], 3550],
    [['Ukupno: 35,50', 'Plaćanje: gotovinom pri dostavi'], 3550],
  ])('of %j is %d cents', (texts, cents) => {
    expect(read(...texts)).toStrictEqual({ codAmount: cents });
  });

  test.each([
    ['a weight', ['Otkupnina:', '1,20 kg']],
    ['postage', ['Poštarina za naplatu: 3,50 €']],
    ['a declared value', ['Otkupnina:', 'Vrijednost: 35,50 €']],
    ['a date', ['Otkupnina', '05.01.2027']],
    ['another currency', ['Otkupnina: 4.200,00 RSD']],
    ['a bank account', ['Otkup: 510-12345-67']],
    ['an amount after a dash', ['Otkupnina: -', '3,50 €']],
    ['a total without COD', ['Bez otkupnine', 'Za naplatu: 3,50']],
    ['a total not said to be paid on delivery', ['Ukupno: 35,50 €']],
    ['an amount without a caption or an address', ['35,50 €']],
    ['an amount that lost its comma', ['Otkupnina: 3550 €']],
    ['an amount whose euro sign became a digit', ['Otkupnina: 35,506']],
    ['one of two that disagree', ['Otkup: 35,50', 'COD: 36,50']],
  ])('is never %s', (_, texts) => {
    expect(read(...texts)).toStrictEqual({});
  });

  describe.each(['Otkupnina: 35,50 €', 'Za naplatu: 35,50 €'])('%j', (amount) => {
    test.each([
      'Barcode No. 123456789',
      'Postal code no. 81000',
      'COD No. ZK',
      'Otkupnina ne uključuje poštarinu',
      'Otkup ne sadrži troškove dostave',
      'Poštarina se ne naplaćuje',
      'Ne uručivati bez otkupnine',
      'Casino Codex',
    ])('is read on a label that also says %j', (words) => {
      expect(read(words, amount).codAmount).toBe(3550);
      expect(read(amount, words).codAmount).toBe(3550);
    });

    test.each([
      'BEZ OTKUPNINE',
      'Plaćeno, bez otkupa',
      'Napomena: pošiljka je bez otkupnine.',
      'Otkup: NE',
      'Pouzeće: nema',
      'NO C.O.D.',
      'Otkupnina se ne naplaćuje',
      'Ne naplaćivati!',
    ])('is not read on a label that also says %j', (words) => {
      expect(read(words, amount).codAmount).toBeUndefined();
    });
  });

  test.each(['Pošiljke bez otkupnine ostaviti u sandučetu', 'Cijena bez otkupnine: 3,50 €'])(
    'outweighs the mention in %j',
    (words) => {
      expect(read('Otkupnina: 35,50 €', words).codAmount).toBe(3550);
      expect(read(words, '3,50 €').codAmount).toBeUndefined();
    },
  );

  test('is not the total where paying on delivery is ruled out', () => {
    expect(read('Ukupno: 35,50', 'Plaćanje pouzećem nije moguće')).toStrictEqual({});
  });
});

describe('the address', () => {
  test.each([
    [['4. jula bb', '81000 Podgorica'], '4. jula bb', 'Podgorica'],
    [['Njegoševa br. 28 stan 1, NIKSIC'], 'Njegoševa br. 28 stan 1', 'Nikšić'],
    [
      ['Bulevar Svetog Petra', 'Cetinjskog 56', 'Podgorica'],
      'Bulevar Svetog Petra Cetinjskog 56',
      'Podgorica',
    ],
    [['Marka Miljanova 3', 'Zabjelo', 'Podgorica'], 'Marka Miljanova 3, Zabjelo', 'Podgorica'],
    [['Jadranski put bb Herceg Novi'], 'Jadranski put bb', 'Herceg Novi'],
    [['Dobrota bb', '85330 Kotor'], 'Dobrota bb', 'Kotor'],
    [['Donji Štoj', 'Ulcinj'], 'Donji Štoj', 'Ulcinj'],
    [['Obala 3', '85355 Sutomore, Bar'], 'Obala 3', 'Sutomore'],
    [['Ulica: Njegoševa', 'Broj: 28/12', 'Grad: Bar'], 'Njegoševa 28/12', 'Bar'],
    [['Ulica: Njegoševa 28', 'Broj: 104'], 'Njegoševa 28', undefined],
    [['Barska 5 stan9'], 'Barska 5 stan 9', undefined],
    [['Irg nezavisnosti 48'], 'Trg nezavisnosti 48', undefined],
    [['Cetinjski put bb'], 'Cetinjski put bb', undefined],
    [['Barska 5', '81000'], 'Barska 5', undefined],
    [['Knez Mihailova 5', '11000 Beograd'], 'Knez Mihailova 5', undefined],
  ])('%j is %j in %s', (texts, address, city) => {
    expect(read('Primalac: Petrović Marko', ...texts)).toEqual({
      recipientName: 'Petrović Marko',
      address,
      city,
    });
  });

  test.each([
    [['81250 Cetinje, Njeguši'], 'Barska 5, Njeguši', 'Cetinje'],
    [['Grad: Cetinje, Njeguši'], 'Barska 5, Njeguši', 'Cetinje'],
    [['Cetinje (Njeguši)'], 'Barska 5, Njeguši', 'Cetinje'],
    [['Njeguši, Cetinje'], 'Barska 5, Njeguši', 'Cetinje'],
    [['Podgorica, Zabjelo'], 'Barska 5, Zabjelo', 'Podgorica'],
    [['81000 Podgorica Zabjelo'], 'Barska 5, Zabjelo', 'Podgorica'],
    [['81000 Podgorica', 'Zabjelo'], 'Barska 5, Zabjelo', 'Podgorica'],
    [['Podgorica - Masline'], 'Barska 5, Masline', 'Podgorica'],
    [['Podgorica, Blok 5'], 'Barska 5, Blok 5', 'Podgorica'],
    [['Podgorica, Centar'], 'Barska 5, Centar', 'Podgorica'],
    [['Podgorica, Crna Gora'], 'Barska 5', 'Podgorica'],
    [['Tuzi, Podgorica'], 'Barska 5', 'Tuzi'],
    [['Bar, Italija'], 'Barska 5', undefined],
    [['Petrovac, Srbija'], 'Barska 5', undefined],
  ])('loses nothing of the town %j', (town, address, city) => {
    expect(read('Primalac: Ana Ilić', 'Barska 5', ...town, '067 123 456')).toEqual({
      recipientName: 'Ana Ilić',
      recipientPhone: '+38267123456',
      address,
      city,
    });
  });

  test('may be only a village', () => {
    expect(read('Primalac: Ana Ilić', 'Cetinje, Njeguši')).toStrictEqual({
      recipientName: 'Ana Ilić',
      address: 'Njeguši',
      city: 'Cetinje',
    });
  });

  test("never takes the sender's town", () => {
    expect(
      read('Primalac: Ana Ilić', 'Barska 5', 'Pošiljalac:', '85310 Budva').city,
    ).toBeUndefined();
  });
});

describe('the phone', () => {
  const phoneAfterAddress = (...texts: string[]) =>
    read('Primalac: Ana Ilić', 'Barska 5', '81000 Podgorica', ...texts).recipientPhone;

  test('may follow a neighbourhood that is not listed', () => {
    expect(
      read('Za: Ana Ilić', 'Barska 5', 'Podgorica - Masline', '067 123 456').recipientPhone,
    ).toBe('+38267123456');
  });

  test.each([
    [['Tel: 067 123 456 / 068 111 222']],
    [['067123456, 068111222']],
    [['067 123 456 ili +382 68 111 222']],
    [['Tel: 067 123 456 Mob: 068 111 222']],
    [['Tel 1: 067 123 456', 'Tel 2: 068 111 222']],
    [['067 123 456', '068 111 222', 'Viber: 067 123 456']],
    [['Telefon primaoca: 067 123 456', 'Mobilni primaoca: 068 111 222']],
  ])('keeps both numbers of %j', (texts) => {
    expect(read('Primalac: Ana Ilić', 'Barska 5', '81000 Podgorica', ...texts)).toMatchObject({
      recipientPhone: '+38267123456',
      otherPhones: ['+38268111222'],
    });
  });

  test("is not joined by the sender's", () => {
    const { recipientPhone, otherPhones } = read(
      'Primalac: Ana Ilić',
      '067 123 456',
      'Telefon pošiljaoca: 069 654 321',
    );
    expect([recipientPhone, otherPhones]).toEqual(['+38267123456', undefined]);
  });

  test('may be foreign', () => {
    expect(phoneAfterAddress('+381 64 123 4567')).toBe('+381641234567');
  });

  test.each([
    ["the sender's", ['Pošiljalac: Modni Kutak', 'Tel: 069 654 321']],
    ["the sender's, by its own caption", ['Telefon pošiljaoca: 069 654 321']],
    ["the carrier's", ['Monte Kurir d.o.o.', 'Tel: 069 654 321']],
    ["a call centre's", ['Call centar: 020 111 222']],
    ['one in the footer', ['Otkupnina: 35,50', 'Tel: 069 654 321']],
    ['one in a remark', ['Napomena: zvati komšiju, tel. 069 654 321']],
    ['a reference', ['Referenca', '067555444']],
    ['one that lacks a digit', ['Tel: 067 123 45']],
  ])('is never %s', (_, texts) => {
    expect(phoneAfterAddress(...texts)).toBeUndefined();
  });
});
