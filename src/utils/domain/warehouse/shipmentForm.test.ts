import { EMPTY_DRAFT, readShipmentDraft, type ShipmentDraft } from './shipmentForm.ts';

const FILLED: ShipmentDraft = {
  ...EMPTY_DRAFT,
  recipientName: 'Milena Vujošević',
  recipientPhone: '069 005 151',
  address: '4. jula bb',
  city: 'Podgorica',
};

const read = (field: keyof ShipmentDraft, typed: string) =>
  readShipmentDraft({ ...FILLED, [field]: typed });

test('a name, a phone, an address and a city are enough', () => {
  expect(readShipmentDraft(FILLED)).toEqual({
    details: {
      recipientName: 'Milena Vujošević',
      recipientPhone: '+38269005151',
      address: '4. jula bb',
      city: 'Podgorica',
      codAmount: 0,
    },
  });
});

test('an empty form names all that is missing at once', () => {
  expect(readShipmentDraft(EMPTY_DRAFT)).toEqual({
    problems: {
      recipientName: 'required',
      recipientPhone: 'required',
      address: 'required',
      city: 'required',
    },
  });
});

test.each<[keyof ShipmentDraft, string, unknown]>([
  ['recipientName', '  VUJOŠEVIĆ   Milena ', 'VUJOŠEVIĆ Milena'],
  ['recipientName', '\u200eЂуровић\u00a0Ана\n', 'Ђуровић Ана'],
  ['recipientName', 'Petrovic\u0301', 'Petrović'],
  ['recipientName', '📦'.repeat(200), '📦'.repeat(200)],
  ['address', 'Njegoševa 28/12\r\nstan 1', 'Njegoševa 28/12 stan 1'],
  ['recipientPhone', '067/123-456', '+38267123456'],
  ['recipientPhone', '67123456', '+38267123456'],
  ['recipientPhone', '+382 (0)67 123 456', '+38267123456'],
  ['recipientPhone', '067 123 456 / 069 654 321', '+38267123456, +38269654321'],
  ['recipientPhone', '067123456 069654321', '+38267123456, +38269654321'],
  ['recipientPhone', '+38267123456, +38269654321', '+38267123456, +38269654321'],
  ['recipientPhone', 'Tel: 00382 067 123 456', '+38267123456'],
  ['recipientPhone', '(067) 123-456 posle 16h', '+38267123456 posle 16h'],
  ['recipientPhone', 'posle 16:30 067 123 456', 'posle 16:30 +38267123456'],
  ['recipientPhone', '067 123 456 (muž), +381 64 123 4567', '+38267123456 (muž), +381641234567'],
  ['recipientPhone', 'do 16:30, 67 123 456', 'do 16:30, +38267123456'],
  ['recipientPhone', '+36 06 20 123 4567', '+36201234567'],
  ['recipientPhone', '020 123 456 lok. 12', '+38220123456 lok. 12'],
  ['recipientPhone', '+381 64 123 4567', '+381641234567'],
  ['city', 'niksic', 'Nikšić'],
  ['city', 'Никшић ', 'Nikšić'],
  ['city', '81000 PODGORICA', 'Podgorica'],
  ['city', 'herceg-novi', 'Herceg Novi'],
  ['city', 'Sutomore', 'Sutomore'],
  ['codAmount', '42,9', 4290],
  ['codAmount', '42.90 €', 4290],
  ['codAmount', '1.234,50', 123450],
  ['codAmount', ' ', 0],
  ['senderName', ' Primjer\tShop ', 'Primjer Shop'],
  ['senderName', ' ', undefined],
  ['trackingNumber', ' rb 123 456 785 me ', 'RB123456785ME'],
  ['trackingNumber', ']C100009999991306917902', '00009999991306917902'],
  ['trackingNumber', '1 '.repeat(100), '1'.repeat(100)],
  ['trackingNumber', ' - ', undefined],
])('%s is read as meant (%#)', (field, typed, value) => {
  expect(read(field, typed)).toMatchObject({ details: { [field]: value } });
});

test.each([
  ['Bajova 3', 'Cetinje, Njeguši', 'Bajova 3, Njeguši', 'Cetinje'],
  ['Njegusi bb', 'Cetinje, Njeguši', 'Njegusi bb', 'Cetinje'],
  ['Konička 2', 'Konik, Podgorica', 'Konička 2, Konik', 'Podgorica'],
  ['Tuzi bb', 'Tuzi, Podgorica', 'Tuzi bb', 'Tuzi'],
])('the address %j in the city %j is saved as %j in %s', (street, typed, address, city) => {
  expect(readShipmentDraft({ ...FILLED, address: street, city: typed })).toMatchObject({
    details: { address, city },
  });
});

test.each<[keyof ShipmentDraft, string, string]>([
  ['recipientName', 'required', ' \u200b\n'],
  ['recipientName', 'tooLong', 'a'.repeat(201)],
  ['address', 'required', '\t'],
  ['address', 'tooLong', 'a'.repeat(201)],
  ['recipientPhone', 'required', ' '],
  ['recipientPhone', 'invalid', '067 123 45'],
  ['recipientPhone', 'invalid', 'nema'],
  ['city', 'required', ' '],
  ['recipientPhone', 'invalid', '067 123 456 / 069 654 32'],
  ['recipientPhone', 'tooLong', `067 123 456 ${'a'.repeat(200)}`],
  ['city', 'abroad', 'Beograd'],
  ['city', 'abroad', 'Bar, Italija'],
  ['city', 'several', 'Podgorica, Budva'],
  ['city', 'unknown', 'Cetinjski put'],
  ['codAmount', 'ambiguous', '1.234'],
  ['codAmount', 'negative', '-5'],
  ['codAmount', 'notANumber', 'plaćeno'],
  ['codAmount', 'tooLarge', '100000'],
  ['senderName', 'tooLong', 'a'.repeat(201)],
  ['trackingNumber', 'tooLong', '1'.repeat(101)],
])('%s is refused as %s, and no other field is (%#)', (field, problem, typed) => {
  expect(read(field, typed)).toEqual({ problems: { [field]: problem } });
});
