import type * as Locale from './locale';

function localeOn(os: 'android' | 'ios', userDefaults: Record<string, string[]>) {
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: os },
    Settings: { get: (key: string) => userDefaults[key] },
  }));
  return jest.requireActual<typeof Locale>('./locale').locale;
}

test("iOS gives the user's first language, even one that the app does not list", () => {
  expect(localeOn('ios', { AppleLanguages: ['sq-ME', 'en-ME'] })).toBe('sq-ME');
});

test("Android gives the system's locale", () => {
  expect(localeOn('android', {})).toBe(Intl.DateTimeFormat().resolvedOptions().locale);
});
