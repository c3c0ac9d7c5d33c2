import { watchKeystrokes } from './keystrokes.ts';

test('each code is read once, whether or not the field was cleared', () => {
  const keys = watchKeystrokes();
  const codes = ['RB1', 'RB1RB1', 'RB1RB1', 'RB2'].map((text) => {
    keys.change(text);
    return keys.end();
  });
  expect(codes).toEqual(['RB1', 'RB1', '', 'RB2']);
});

test('a backspace does not bring back what was read', () => {
  const keys = watchKeystrokes();
  keys.change('RB1');
  keys.end();
  keys.change('RB');
  keys.change('RBRB2');
  expect(keys.end()).toBe('RB2');
});
