import { priceUnit } from '@dodam/domain/rules/shop/prices';
import type { Product, ProductOption } from '@dodam/domain/schemas/shop/products';
import { useState } from 'react';
import { useLiveDeal } from './useLiveDeal';

export type ProductChoice = ReturnType<typeof useProductChoice>;

/** The option and quantity on a product's page. Of several options none is chosen unasked: it may be a size. */
export function useProductChoice(product: Product) {
  const deal = useLiveDeal(product);
  const [optionId, chooseOption] = useState<string>();
  const [wanted, setQty] = useState(1);
  const { options } = product;
  const option = options.length === 1 ? options[0] : options.find(({ id }) => id === optionId);

  function termsOf(chosen: ProductOption | undefined) {
    const stock = (chosen ?? product).stock;
    const qty = Math.max(1, Math.min(wanted, stock));
    return { stock, qty, ...priceUnit(product.price, chosen?.extraPrice ?? 0, deal) };
  }

  return {
    deal,
    option,
    needsOption: options.length > 0 && !option,
    chooseOption,
    setQty,
    termsOf,
    ...termsOf(option),
  };
}
