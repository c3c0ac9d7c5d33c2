import { act } from '@testing-library/react-native';
import { TextInput, type TextInputProps } from 'react-native';

// A phone's text fields, as React Native 0.89 drives them. The field lives on another thread: its
// events reach JavaScript late, and an order to clear it is dropped if it has changed meanwhile.

interface Field {
  props: TextInputProps;
}

const { State, prototype } = TextInput as unknown as {
  State: object;
  prototype: Record<string, (this: Field) => unknown>;
};

const contents = new WeakMap<Field, { text: string; changes: number; changesSeen: number }>();
const gone = new WeakSet<Field>();
let events: (() => void)[] = [];
let focused: Field | null = null;
/** What JavaScript believes, which it records before the phone has agreed. */
let believed: Field | null = null;
let refusals = 0;

function contentOf(field: Field) {
  const content = contents.get(field) ?? { text: '', changes: 0, changesSeen: 0 };
  contents.set(field, content);
  return content;
}

function send(field: Field, handler: keyof TextInputProps, payload?: unknown) {
  events.push(() => {
    if (gone.has(field)) return;
    if (handler === 'onFocus') believed = field;
    if (handler === 'onBlur' && believed === field) believed = null;
    if (handler === 'onChangeText') contentOf(field).changesSeen += 1;
    (field.props[handler] as ((payload: unknown) => void) | undefined)?.(payload);
  });
}

function deliver(count = Infinity) {
  for (const event of events.splice(0, count)) event();
}

function moveFocus(to: Field | null) {
  if (focused === to) return;
  if (focused) send(focused, 'onBlur');
  focused = to;
  if (to) send(to, 'onFocus');
  setTimeout(() => deliver());
}

function askForFocus(field: Field) {
  believed = field;
  if (refusals > 0) refusals -= 1;
  else moveFocus(field);
}

Object.assign(State, { currentlyFocusedInput: () => believed });
Object.assign(prototype, {
  focus() {
    if (believed === this) return;
    askForFocus(this);
  },
  blur() {
    if (believed !== this) return;
    believed = null;
    if (focused === this) moveFocus(null);
  },
  clear() {
    const content = contentOf(this);
    if (content.changesSeen === content.changes) content.text = '';
  },
  componentWillUnmount() {
    gone.add(this);
    if (believed === this) believed = null;
    if (focused === this) focused = null;
  },
} satisfies typeof prototype);

function press(key: string) {
  if (!focused) fields.strayKeys += key;
  else if (key === '\t') moveFocus(null);
  else if (key === '\r' || key === '\n') send(focused, 'onSubmitEditing');
  else {
    const content = contentOf(focused);
    content.text += key;
    content.changes += 1;
    send(focused, 'onChangeText', content.text);
  }
}

export const fields = {
  /** Keys that no text field got. On Android they would work the buttons. */
  strayKeys: '',
  focusedLabel: () => focused?.props['aria-label'],
  focusedText: () => focused && contentOf(focused).text,
  /** Presses the keys while JavaScript stays `lag` events behind. */
  async type(keys: string, lag = 0) {
    for (const key of keys) {
      press(key);
      await act(() => deliver(events.length - lag));
      if (key === '\n') await new Promise((resolve) => setTimeout(resolve));
    }
    await act(() => deliver());
  },
  /** The user taps a text field that only has this label. */
  focusOther(label: string) {
    moveFocus({ props: { 'aria-label': label } });
  },
  /** `Keyboard.dismiss`, or the app leaving the front. */
  loseFocus: () => moveFocus(null),
  refuseFocus: (times: number) => void (refusals = times),
  reset() {
    [events, focused, believed, refusals, fields.strayKeys] = [[], null, null, 0, ''];
  },
};
