import type { Language } from '@dodam/domain/rules/language';
import { useLanguage } from '@/libs/stores/settings';

/** Makes the hook that gives an area's strings in the person's language. */
export function catalogue<Strings>(strings: Record<Language, Strings>) {
  return function useStrings(): Strings {
    return strings[useLanguage()];
  };
}
