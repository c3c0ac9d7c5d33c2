import { configure } from '@testing-library/react-native';

// Only what is native is faked. The camera's own JavaScript runs on the fake hardware.
jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../support/native/camera').nitroModules,
);
jest.mock(
  '@sayem314/react-native-keep-awake/NativeKCKeepAwake',
  () => jest.requireActual('../../support/native/camera').keepAwake,
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// Replies from a real server arrive when they will, so React is not told to expect them in `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

// A flash message's timer outlives its screen, and would fire into whichever test file runs next.
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(start, _, args: Parameters<typeof setTimeout>) {
    const timer = start(...args);
    timers.push(timer);
    return timer;
  },
});
afterAll(() => timers.forEach(clearTimeout));
