import { Platform, Settings } from 'react-native';

// On iOS, Intl answers with a language that the app's bundle lists, whatever the user chose.
const chosenOnIos = Platform.OS === 'ios' ? Settings.get<string[]>('AppleLanguages') : null;

export const locale: string = chosenOnIos?.[0] ?? Intl.DateTimeFormat().resolvedOptions().locale;
