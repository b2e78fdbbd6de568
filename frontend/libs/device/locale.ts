import type { Language } from '@dodam/domain/rules/language';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

// Every text on screen asks, and the system is slow to answer. Its setting changes only while the app is away.
let language: Language | undefined;
AppState.addEventListener('change', () => (language = undefined));

export const deviceLanguage = (): Language =>
  (language ??= getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en');
