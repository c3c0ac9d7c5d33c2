import { Linking, Share } from 'react-native';
import { reportAs } from '../report';

const opened = (place: string, opening: Promise<unknown>) =>
  opening.then(() => true, reportAs(place, false));

/** Takes a number from `normalisePhone`, so that nothing but digits reaches the address. */
export const contact = (scheme: 'tel' | 'sms', e164: string) =>
  opened('links.contact', Linking.openURL(`${scheme}:${e164}`));

export const openSystemSettings = () => opened('links.settings', Linking.openSettings());

/** False if the system's share sheet did not open. Closing it without sharing is no failure. */
export const share = (text: string) => opened('links.share', Share.share({ message: text }));
