import { done, page, pageQuery } from '../../schemas/common';
import { dealReminders, productStanding, restockTarget } from '../../schemas/shop/interests';
import { product } from '../../schemas/shop/products';
import { endpoint } from '../endpoint';

export const getProductStanding = endpoint({
  method: 'GET',
  path: '/me/products/{id}',
  summary: "The part of a product's page that is mine",
  access: 'member',
  answer: productStanding,
});

export const listSavedProducts = endpoint({
  method: 'GET',
  path: '/me/saved-products',
  summary: 'The products that I saved and that are on sale, latest first',
  access: 'member',
  query: pageQuery,
  answer: page(product),
});

export const saveProduct = endpoint({
  method: 'PUT',
  path: '/me/saved-products/{id}',
  summary: 'Save a product',
  access: 'member',
  answer: done,
});

export const unsaveProduct = endpoint({
  method: 'DELETE',
  path: '/me/saved-products/{id}',
  summary: 'Stop saving a product',
  access: 'member',
  answer: done,
});

export const addRestockAlert = endpoint({
  method: 'PUT',
  path: '/products/{id}/restock-alert',
  summary: 'Tell me once when this product, or one option, is back',
  access: 'member',
  query: restockTarget,
  answer: done,
});

export const removeRestockAlert = endpoint({
  method: 'DELETE',
  path: '/products/{id}/restock-alert',
  summary: 'Stop waiting for it',
  access: 'member',
  query: restockTarget,
  answer: done,
});

export const listDealReminders = endpoint({
  method: 'GET',
  path: '/me/deal-reminders',
  summary: 'The deals of whose start I will be told',
  access: 'member',
  answer: dealReminders,
});

export const addDealReminder = endpoint({
  method: 'PUT',
  path: '/deals/{id}/reminder',
  summary: 'Tell me when this deal starts',
  access: 'member',
  answer: dealReminders,
});

export const removeDealReminder = endpoint({
  method: 'DELETE',
  path: '/deals/{id}/reminder',
  summary: 'Do not tell me',
  access: 'member',
  answer: dealReminders,
});
