import { keysIn, makeBundle, readBundle, textOf, without, writeBundle } from './bundle';

const textsOf = (values: unknown[]) =>
  Object.fromEntries(values.map((value, index) => [`key/${index}`, JSON.stringify(value)]));

const textsIn = (stored: string) =>
  Object.fromEntries(
    (readBundle(stored) ?? []).flatMap((table) =>
      table.keys.map((key) => [key, textOf(table, key)]),
    ),
  );

test.each([
  ['are the same', [{ a: 1 }, { a: 1 }]],
  ['differ deep down', [1, 2, null, '1'].map((c) => ({ a: 'same', b: { c, d: true } }))],
  ['have other fields', [{ a: 1 }, { a: 1, b: 2 }, { b: 2, a: 1 }, {}]],
  ['hold an object or nothing', [{ a: { b: 1 } }, { a: null }, { a: {} }, { a: 0 }]],
  ['hold lists', [{ a: [] }, { a: [] }, { a: [[], { b: 1 }] }, { a: 'x' }]],
  ['hold any text', [{ a: 'Šoć\n"[]"' }, { a: '\\\u2028😀' }]],
])('values that %s come back letter for letter', (_, values) => {
  const texts = textsOf(values);
  expect(textsIn(writeBundle(makeBundle(texts)))).toEqual(texts);
});

test('what values share is stored once', () => {
  const texts = textsOf([1, 2, 3].map((seq) => ({ seq, copy: { city: 'Podgorica' } })));
  expect(writeBundle(makeBundle(texts)).match(/Podgorica/g)).toHaveLength(1);
});

test('a value that is absent, damaged, too long or written another way is left out', () => {
  const long = JSON.stringify({ a: 'x'.repeat(2500) });
  const texts = {
    fit: '{"a":1}',
    absent: null,
    cut: '{"a":',
    list: '[]',
    spaced: '{"a": 1}',
    long,
  };
  expect(keysIn(makeBundle(texts))).toEqual(['fit']);
});

test('nothing of a removed value stays behind', () => {
  const bundle = makeBundle(textsOf([{ name: 'Ana' }, { seq: 1 }, { seq: 2 }]));
  const stored = writeBundle(without(new Set(['key/0', 'key/1']), bundle));
  expect(textsIn(stored)).toEqual({ 'key/2': '{"seq":2}' });
  expect(stored).not.toContain('Ana');
});

test('a damaged row outlasts a removal, and is handed over with what it shared', () => {
  const texts = textsOf(['one', 'two', 'three'].map((id) => ({ id, city: 'Bar' })));
  const damaged = readBundle(writeBundle(makeBundle(texts)).replace('"two"]', '"tw')) ?? [];
  expect(textsIn(writeBundle(without(new Set(['key/0']), damaged)))).toEqual({
    'key/1': '{"id":[],"city":"Bar"}\n["tw',
    'key/2': texts['key/2'],
  });
});
