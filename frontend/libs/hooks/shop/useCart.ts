import { addCartItem, getCart, removeCartItem, setCartQty } from '@dodam/domain/endpoints/shop/cart';
import { stockProblem } from '@dodam/domain/rules/shop/checkout';
import { totalsOf } from '@dodam/domain/rules/shop/prices';
import type { Cart, CartLine } from '@dodam/domain/schemas/shop/cart';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { call } from '@/libs/api/client';
import { setAnswer } from '@/libs/api/queryClient';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { toastFailure } from '@/libs/utils/toast';
import { useApiMutation, useApiQuery } from '../useApi';
import { useAtInstant } from './useAtInstant';

const useCartQuery = () => useApiQuery(getCart, {}, { keep: true });

export const showCart = (cart: Cart): void => setAnswer(getCart, {}, cart);

/** A header action with the number of lines. */
export function useCartButton() {
  const navigation = useNavigation();
  return {
    icon: 'cart-outline',
    label: useShopText().cart,
    count: useCartQuery().data?.lines.length,
    onPress: () => navigation.navigate('Cart'),
  } as const;
}

export const useAddToCart = () => useApiMutation(addCartItem, { onSuccess: showCart });

/** The instants at which a cart or a quote stops being right. */
export const expiriesOf = (cart: Cart | undefined) => [
  cart?.unpaidOrder?.holdEndsAt,
  ...(cart?.lines.map(({ deal }) => deal?.endsAt) ?? []),
];

/** A quantity of 0 removes the line. */
interface Change {
  id: string;
  qty: number;
}

function withQty(line: CartLine, qty: number): CartLine {
  const followsStock = line.problem === null || line.problem === 'not_enough_stock';
  return { ...line, qty, problem: followsStock ? stockProblem(qty, line.available) : line.problem };
}

function withChange(cart: Cart, { id, qty }: Change): Cart {
  const lines = cart.lines
    .map((line) => (line.id === id ? withQty(line, qty) : line))
    .filter((line) => line.qty > 0);
  return { ...cart, ...totalsOf(lines), lines };
}

const mutationKey = ['cart change'];

/** Changes show at once and reach the server in order. One that fails drops out of view again. */
export function useCart() {
  const query = useCartQuery();
  useAtInstant(expiriesOf(query.data), query.refetch);

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: 'cart' },
    mutationFn: ({ id, qty }: Change) =>
      qty > 0
        ? call(setCartQty, { params: { id }, body: { qty } })
        : call(removeCartItem, { params: { id } }),
    onSuccess: showCart,
    onError(error) {
      toastFailure(error);
      void query.refetch();
    },
  });
  const unsent = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });

  return {
    query,
    cart: query.data && unsent.reduce(withChange, query.data),
    saving: unsent.length > 0,
    setQty: (id: string, qty: number) => mutate({ id, qty }),
  };
}
