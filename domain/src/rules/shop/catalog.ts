import type { Language, Localized } from '../language';

export const MAX_PRODUCT_IMAGES = 10;
export const MAX_OPTIONS = 50;
export const MAX_REVIEW_PHOTOS = 5;

/** A category is free text. These usual ones are translated, and come first in this order. */
const categoryNames = new Map<string, Localized>([
  ['feeding', { en: 'Feeding', ko: '수유·식기' }],
  ['bath', { en: 'Bath', ko: '목욕·위생' }],
  ['clothes', { en: 'Clothes', ko: '의류' }],
  ['play', { en: 'Play', ko: '놀이' }],
  ['food', { en: 'Food', ko: '이유식·간식' }],
  ['sleep', { en: 'Sleep', ko: '수면' }],
  ['outing', { en: 'Going out', ko: '외출' }],
  ['maternity', { en: 'Pregnancy', ko: '임신·출산' }],
]);

export const usualCategories = [...categoryNames.keys()];

export const categoryName = (category: string, language: Language): string =>
  categoryNames.get(category)?.[language] ?? category;

const usualByName = new Map(
  [...categoryNames].flatMap(([category, names]) =>
    [category, ...Object.values(names)].map((name) => [name.toLowerCase(), category] as const),
  ),
);

/** A usual category's name, in either language, means that category and makes no second one. */
export const categoryOf = (typed: string): string =>
  usualByName.get(typed.normalize('NFKC').toLowerCase().replace(/\.$/, '')) ?? typed;

/** Picks between a field and its optional English twin, such as `title` and `titleEn`. */
export const inLanguage = (language: Language, text: string, english: string | null): string =>
  language === 'en' && english ? english : text;

// Everyday pairs, of which a title holds only one.
const sameThings = [
  ['계란', '달걀'],
  ['쇠고기', '소고기'],
  ['유모차', '유아차'],
  ['쪽쪽이', '공갈젖꼭지'],
  ['내복', '내의'],
  ['nappy', 'diaper'],
  ['pram', 'stroller'],
] as const;

/** What was typed, and the same with a thing's other name. */
export function searchWordings(words: string): string[] {
  const typed = words.toLowerCase();
  const others = sameThings.flatMap(([a, b]) => [typed.replace(a, b), typed.replace(b, a)]);
  return [words, ...others.filter((other) => other !== typed)];
}

export const ratingAverage = (sum: number, count: number): number =>
  count === 0 ? 0 : Math.round((sum * 10) / count) / 10;

/** Counting stops here, so this figure means "this many or more". */
export const MAX_NEARBY_FAMILIES = 100;
