import type { Localized } from '../language';

/** The allergens that Korean food labels must declare. Care cards and products share the list. */
export const allergenNames = {
  egg: { en: 'Egg', ko: '달걀(알류)' },
  milk: { en: 'Milk', ko: '우유' },
  buckwheat: { en: 'Buckwheat', ko: '메밀' },
  peanut: { en: 'Peanut', ko: '땅콩' },
  soy: { en: 'Soy', ko: '대두' },
  wheat: { en: 'Wheat', ko: '밀' },
  mackerel: { en: 'Mackerel', ko: '고등어' },
  crab: { en: 'Crab', ko: '게' },
  shrimp: { en: 'Shrimp', ko: '새우' },
  pork: { en: 'Pork', ko: '돼지고기' },
  peach: { en: 'Peach', ko: '복숭아' },
  tomato: { en: 'Tomato', ko: '토마토' },
  sulfites: { en: 'Sulfites', ko: '아황산류' },
  walnut: { en: 'Walnut', ko: '호두' },
  chicken: { en: 'Chicken', ko: '닭고기' },
  beef: { en: 'Beef', ko: '쇠고기' },
  squid: { en: 'Squid', ko: '오징어' },
  shellfish: { en: 'Shellfish', ko: '조개류' },
  pine_nut: { en: 'Pine nut', ko: '잣' },
} satisfies Record<string, Localized>;

export type Allergen = keyof typeof allergenNames;
export const allergens = Object.keys(allergenNames) as [Allergen, ...Allergen[]];
