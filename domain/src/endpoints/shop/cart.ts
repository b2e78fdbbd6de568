import { z } from 'zod';
import { cart, choice, qty } from '../../schemas/shop/cart';
import { endpoint } from '../endpoint';

export const getCart = endpoint({
  method: 'GET',
  path: '/cart',
  summary: "My cart at this moment's prices",
  access: 'member',
  answer: cart,
});

export const addCartItem = endpoint({
  method: 'POST',
  path: '/cart/items',
  summary: 'Add to the cart, on top of any that is there',
  access: 'member',
  body: choice,
  answer: cart,
});

export const setCartQty = endpoint({
  method: 'PATCH',
  path: '/cart/items/{id}',
  summary: "Change a line's quantity",
  access: 'member',
  body: z.object({ qty }),
  answer: cart,
});

export const removeCartItem = endpoint({
  method: 'DELETE',
  path: '/cart/items/{id}',
  summary: 'Remove a line',
  access: 'member',
  answer: cart,
});

export const buyAgain = endpoint({
  method: 'POST',
  path: '/orders/{id}/buy-again',
  summary: "Put an order's goods in the cart again",
  access: 'member',
  answer: cart.extend({ skipped: z.number().describe('Lines that are no longer sold') }),
});
