import type { Allergen } from '../account/allergens';
import { ageInMonths, pregnancyWeek, type ChildDates } from '../account/children';

export type ShelfReason = { kind: 'age'; months: number } | { kind: 'pregnancy'; week: number };

/** Why a child's shelf holds what it does. A child with no date has no shelf. */
export function shelfReason(child: ChildDates, today: string): ShelfReason | null {
  if (child.birthDate) return { kind: 'age', months: ageInMonths(child.birthDate, today) };
  return child.dueDate ? { kind: 'pregnancy', week: pregnancyWeek(child.dueDate, today) } : null;
}

/** The query for `GET /products` that continues a shelf. */
export const shelfFilter = (reason: ShelfReason) =>
  reason.kind === 'age' ? { ageMonths: reason.months } : { pregnancyWeek: reason.week };

interface FamilyChild extends ChildDates {
  id: string;
  name: string;
  allergens: readonly Allergen[];
}

/** A product or a cart line. */
interface Goods {
  allergens: readonly Allergen[] | null;
  ageMinMonths: number | null;
}

export type FamilyWarning = { childId: string; childName: string } & (
  { kind: 'allergy'; allergens: Allergen[] } | { kind: 'too_young'; months: number; fromMonths: number }
);

/** Allergies first. A warning never blocks a purchase, and no warning does not mean safe. */
export function familyWarnings(goods: Goods, children: readonly FamilyChild[], today: string) {
  const allergies: FamilyWarning[] = [];
  const ages: FamilyWarning[] = [];
  const fromMonths = goods.ageMinMonths ?? 0;
  for (const child of children) {
    const who = { childId: child.id, childName: child.name };
    const allergens = child.allergens.filter((allergen) => goods.allergens?.includes(allergen));
    if (allergens.length > 0) allergies.push({ ...who, kind: 'allergy', allergens });
    const months = child.birthDate ? ageInMonths(child.birthDate, today) : Infinity;
    if (months < fromMonths) ages.push({ ...who, kind: 'too_young', months, fromMonths });
  }
  return [...allergies, ...ages];
}
