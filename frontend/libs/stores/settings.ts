import type { Language } from '@dodam/domain/rules/language';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceLanguage } from '@/libs/device/locale';
import { settings } from '@/libs/device/settings';

interface Settings {
  /** Null follows the device. */
  language: Language | null;
  /** The server's clock less the phone's, kept so that an offline start still has the right time. */
  clockOffset: number;
}

export const useSettings = create(
  persist((): Settings => ({ language: null, clockOffset: 0 }), {
    name: 'dodam.settings',
    storage: createJSONStorage(() => settings),
    skipHydration: true,
  }),
);

const languageOf = ({ language }: Settings): Language => language ?? deviceLanguage();

export const useLanguage = (): Language => useSettings(languageOf);
export const currentLanguage = (): Language => languageOf(useSettings.getState());
