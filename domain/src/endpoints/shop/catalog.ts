import { z } from 'zod';
import { page, pageQuery } from '../../schemas/common';
import { listedDeal, product, productQuery, shelf } from '../../schemas/shop/products';
import { endpoint } from '../endpoint';

export const listProducts = endpoint({
  method: 'GET',
  path: '/products',
  summary: 'Curated products, or with `q` all that are on sale',
  access: 'guest',
  query: productQuery,
  answer: page(product),
});

export const getProduct = endpoint({
  method: 'GET',
  path: '/products/{id}',
  summary: 'A product that is on sale',
  access: 'guest',
  answer: product,
});

export const listCategories = endpoint({
  method: 'GET',
  path: '/categories',
  summary: 'The categories that hold curated products',
  access: 'guest',
  answer: page(z.string()),
});

export const listActiveDeals = endpoint({
  method: 'GET',
  path: '/deals/active',
  summary: 'Live deals, ending soonest first',
  access: 'guest',
  query: pageQuery,
  answer: page(listedDeal),
});

export const listUpcomingDeals = endpoint({
  method: 'GET',
  path: '/deals/upcoming',
  summary: 'Deals to come, starting soonest first',
  access: 'guest',
  query: pageQuery,
  answer: page(listedDeal),
});

export const listShelves = endpoint({
  method: 'GET',
  path: '/me/shelves',
  summary: 'A shelf for each of my children, by age or week of pregnancy',
  access: 'member',
  answer: page(shelf),
});
