import { Linking } from 'react-native';

const opened = (opening: Promise<unknown>) =>
  opening.then(
    () => true,
    () => false,
  );

/** Takes a number from `normalisePhone`, so that nothing but digits reaches the address. */
export const contact = (scheme: 'tel' | 'sms', e164: string) =>
  opened(Linking.openURL(`${scheme}:${e164}`));

export const openSystemSettings = () => opened(Linking.openSettings());
