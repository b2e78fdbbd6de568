export const languages = ['en', 'ko'] as const;
export type Language = (typeof languages)[number];

/** A sentence that the server may have to say to either kind of reader. */
export type Localized = Record<Language, string>;

export const inBoth = (en: string, ko: string): Localized => ({ en, ko });
