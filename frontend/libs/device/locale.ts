import type { Language } from '@dodam/domain/rules/language';
import { getLocales } from 'expo-localization';

export const deviceLanguage = (): Language => (getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en');
