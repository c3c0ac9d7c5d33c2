import { createContext, use } from 'react';
import { cnr } from './cnr';
import { en, type Messages } from './en';
import type { Language } from './language';

export type { Messages };

export const MESSAGES: Record<Language, Messages> = { cnr, en };

export const LanguageContext = createContext<Language>('en');

export const useMessages = () => MESSAGES[use(LanguageContext)];
