import { getCart } from '@dodam/domain/endpoints/shop/cart';
import {
  addRestockAlert,
  getProductStanding,
  listSavedProducts,
  removeRestockAlert,
  saveProduct,
  unsaveProduct,
} from '@dodam/domain/endpoints/shop/interests';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { toast } from '@/libs/utils/toast';
import { askForPush } from '../family/usePush';
import { useApiMutation, useApiQuery } from '../useApi';

export const useProductStanding = (id: string) =>
  useApiQuery(getProductStanding, { params: { id } }, { keep: true });

/** The heart of a product's header. It fills at once, and goes back if the call fails. */
export function useSaveHeart(id: string, savedOnServer: boolean) {
  const t = useShopText();
  const refreshes = [getProductStanding, listSavedProducts];
  const save = useApiMutation(saveProduct, { refreshes });
  const unsave = useApiMutation(unsaveProduct, { refreshes });
  const saved = save.isPending || (savedOnServer && !unsave.isPending);
  return {
    icon: saved ? 'heart' : 'heart-outline',
    label: saved ? t.saved.remove : t.saved.add,
    onPress: () => (saved ? unsave : save).mutateAsync({ params: { id } }),
  } as const;
}

export function useRestockAlert() {
  const t = useShopText();
  const refreshes = [getProductStanding, getCart];
  const add = useApiMutation(addRestockAlert, {
    refreshes,
    onSuccess() {
      toast(t.restock.asked);
      void askForPush();
    },
  });
  const remove = useApiMutation(removeRestockAlert, { refreshes });
  return (id: string, optionId: string | null, wanted: boolean) =>
    (wanted ? add : remove).mutateAsync({ params: { id }, query: { optionId } });
}
