import { totalsOf } from '@dodam/domain/rules/shop/prices';
import type { Product, ProductOption } from '@dodam/domain/schemas/shop/products';
import { useState } from 'react';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { toast } from '@/libs/utils/toast';
import { useAddToCart } from './useCart';
import type { ProductChoice } from './useProductChoice';
import { useNavigation } from '@react-navigation/native';

type Intent = 'add' | 'buy' | 'compare';

/** A product's two buttons. With no option chosen they open the sheet, and choosing there carries on. */
export function usePurchase(product: Product, choice: ProductChoice) {
  const t = useShopText();
  const navigation = useNavigation();
  const add = useAddToCart();
  const [asking, setAsking] = useState<Intent>();

  async function carryOut(intent: Intent | undefined, option: ProductOption | undefined) {
    const { qty, unitPrice, listPrice } = choice.termsOf(option);
    const line = { productId: product.id, ...(option && { optionId: option.id }) };
    if (intent === 'buy') {
      const seen = String(totalsOf([{ qty, unitPrice, listPrice }]).total);
      navigation.navigate('Checkout', { ...line, qty: String(qty), seen });
    } else if (intent === 'add') {
      await add.mutateAsync({ body: { ...line, qty } });
      toast(t.product.added);
    }
  }

  return {
    adding: add.isPending,
    sheetOpen: asking !== undefined,
    closeSheet: () => setAsking(undefined),
    start: (intent: Intent) =>
      intent === 'compare' || choice.needsOption ? setAsking(intent) : carryOut(intent, choice.option),
    choose(option: ProductOption) {
      choice.chooseOption(option.id);
      setAsking(undefined);
      return carryOut(asking, option);
    },
  };
}
