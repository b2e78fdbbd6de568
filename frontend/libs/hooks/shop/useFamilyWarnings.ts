import { familyWarnings, type FamilyWarning } from '@dodam/domain/rules/shop/family';
import { today } from '@/libs/stores/clock';
import { useChildren } from '../account/useChildren';

/** Worked out on the phone, so that a warning also shows offline. */
export function useFamilyWarnings(): (goods: Parameters<typeof familyWarnings>[0]) => FamilyWarning[] {
  const children = useChildren().data?.items ?? [];
  return (goods) => familyWarnings(goods, children, today());
}
