import { done, id, page, pageQuery } from '../../schemas/common';
import { dealChange, dealInput, productChange, productInput, recallInput } from '../../schemas/shop/editing';
import { listedDeal, product, searchWords } from '../../schemas/shop/products';
import { endpoint } from '../endpoint';

export const listAllProducts = endpoint({
  method: 'GET',
  path: '/admin/products',
  summary: 'Every product, on sale or not, newest first; `q` is part of a title, or a SKU',
  access: 'admin',
  query: pageQuery.extend({ q: searchWords }),
  answer: page(product),
});

export const getAnyProduct = endpoint({
  method: 'GET',
  path: '/admin/products/{id}',
  summary: 'A product as it is now, on sale or not',
  access: 'admin',
  answer: product,
});

export const createProduct = endpoint({
  method: 'POST',
  path: '/admin/products',
  summary: 'Add a product',
  access: 'admin',
  body: productInput,
  answer: product,
});

export const changeProduct = endpoint({
  method: 'PATCH',
  path: '/admin/products/{id}',
  summary: 'Change a product; stock moves only by `stockChange`',
  access: 'admin',
  body: productChange,
  answer: product,
});

export const recallProduct = endpoint({
  method: 'POST',
  path: '/admin/products/{id}/recall',
  summary: 'Stop its sale for good and tell every buyer',
  access: 'admin',
  body: recallInput,
  answer: product,
});

export const listAllDeals = endpoint({
  method: 'GET',
  path: '/admin/deals',
  summary: 'Deals that have not ended, ending soonest first',
  access: 'admin',
  query: pageQuery.extend({ productId: id.optional() }),
  answer: page(listedDeal),
});

export const getAnyDeal = endpoint({
  method: 'GET',
  path: '/admin/deals/{id}',
  summary: 'A deal',
  access: 'admin',
  answer: listedDeal,
});

export const createDeal = endpoint({
  method: 'POST',
  path: '/admin/deals',
  summary: 'Add a deal',
  access: 'admin',
  body: dealInput,
  answer: listedDeal,
});

export const changeDeal = endpoint({
  method: 'PATCH',
  path: '/admin/deals/{id}',
  summary: 'Change a deal; once it has started, only its end',
  access: 'admin',
  body: dealChange,
  answer: listedDeal,
});

export const endDeal = endpoint({
  method: 'DELETE',
  path: '/admin/deals/{id}',
  summary: 'End a live deal now, or remove one that has not started',
  access: 'admin',
  answer: done,
});
