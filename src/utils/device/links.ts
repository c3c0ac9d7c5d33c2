import { Linking, Platform, Share } from 'react-native';
import { reportAs } from '../report';

/** Half an emoji would make `encodeURIComponent` throw. Commas stay, as in the makers' examples. */
const encode = (text: string) =>
  encodeURIComponent(text.replace(/\p{Surrogate}/gu, '')).replace(/%2C/g, ',');

const opened = (place: string, opening: Promise<unknown>) =>
  opening.then(() => true, reportAs(place, false));

/** Takes a number from `phonesIn`, so that nothing but digits reaches the address. */
export const call = (e164: string) => opened('links.call', Linking.openURL(`tel:${e164}`));

/** Opens the messaging app with a draft. The courier still presses Send. */
export function writeSms(e164: string, text?: string) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const body = text ? `${separator}body=${encode(text)}` : '';
  return opened('links.sms', Linking.openURL(`sms:${e164}${body}`));
}

function mapsUrl(place: string) {
  if (Platform.OS === 'android') return `geo:0,0?q=${place}`;
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${place}&dirflg=d`;
  return `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=driving`;
}

/** Opens the phone's maps app at `lat,lng` or at an address. */
export const navigateTo = (destination: string) =>
  opened('links.navigate', Linking.openURL(mapsUrl(encode(destination))));

export const openSystemSettings = () => opened('links.settings', Linking.openSettings());

/** False if the system's share sheet did not open. Closing it without sharing is no failure. */
export const share = (text: string) => opened('links.share', Share.share({ message: text }));
