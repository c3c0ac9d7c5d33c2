import { watchKeystrokes } from './keystrokes.ts';

test('each code is read once, whether or not the field was cleared', () => {
  const keys = watchKeystrokes();
  const codes = ['RB1', 'RB1RB1', 'RB1RB1', 'RB2'].map((text) => {
    keys.change(text, 0);
    return keys.end();
  });
  expect(codes).toEqual(['RB1', 'RB1', '', 'RB2']);
});

test('a stray key from long before is no part of the code', () => {
  const keys = watchKeystrokes();
  keys.change('x', 0);
  keys.change('xRB1', 5000);
  expect(keys.end()).toBe('RB1');
});

test('a backspace does not bring back what was read', () => {
  const keys = watchKeystrokes();
  keys.change('RB1', 0);
  keys.end();
  keys.change('RB', 0);
  keys.change('RBRB2', 0);
  expect(keys.end()).toBe('RB2');
});
