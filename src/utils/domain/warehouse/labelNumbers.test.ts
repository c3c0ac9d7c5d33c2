import { numbersOnLabel } from './labelNumbers.ts';
import { numberQuestion } from './shipmentEntry.ts';

const OWN = 'RB100000051ME';
const NEIGHBOURS = 'RB100000052ME';
const EAN = '4006381333931';
const RECEIPT = 'https://racun.example/ic/#/verify?iic=5A2B123456C8D9E0F1A2B3C4D5E6F7A8';
const DPD = '%008182709980000020033350276';

test.each<[string[], string | undefined, string[], string]>([
  [['81000', OWN], undefined, [OWN], 'barcode'],
  [[']C142081000', 'ME-81000', EAN, OWN], undefined, [OWN], 'barcode'],
  [[OWN, 'rb100000051me'], undefined, [OWN], 'barcode'],
  [['ORDER77120', NEIGHBOURS, OWN], OWN, [OWN], 'barcode'],
  [[DPD], '09980000020033', ['09980000020033'], 'barcode'],
  [['340434161094042557', '00340434161094042557'], undefined, ['340434161094042557'], 'barcode'],
  [[`https://prati.example/p/${OWN}`], OWN, [OWN], 'barcode'],
  [[EAN], EAN, [EAN], 'barcode'],
  [['81000', EAN], OWN, [OWN], 'print'],
  [[NEIGHBOURS], OWN, [OWN, NEIGHBOURS], 'doubt'],
  [['ORDER77120', OWN], undefined, ['ORDER77120', OWN], 'doubt'],
  [[EAN], undefined, [EAN], 'doubt'],
  [['2LME81000+48000001', OWN], undefined, [OWN], 'barcode'],
  [['(403)ME81000+48000001'], undefined, [], 'doubt'],
  [[RECEIPT], undefined, [], 'doubt'],
  [['81000', 'https://example.com/t/51'], undefined, [], 'doubt'],
])('the codes %j with the printed number %s give %j, by %s', (codes, printed, numbers, source) => {
  expect(numbersOnLabel(codes, printed)).toEqual({ numbers, source });
});

test.each<[string, string[], string | undefined]>([
  ['rb 100 000 051 me', [OWN], undefined],
  [DPD, ['09980000020033'], undefined],
  [OWN, ['ORDER77120', OWN], undefined],
  [OWN, [EAN], undefined],
  [OWN, [NEIGHBOURS, OWN], 'which'],
  [OWN, [NEIGHBOURS], 'differs'],
  ['81000', ['81000', OWN], 'differs'],
])('the number %s with a photo of the codes %j asks %s', (trackingNumber, codes, question) => {
  const label = { fields: {}, ...numbersOnLabel(codes) };
  expect(numberQuestion({ typed: { trackingNumber }, label })).toBe(question);
});
