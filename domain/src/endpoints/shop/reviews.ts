import { done, page, pageQuery } from '../../schemas/common';
import { productReview, productReviewInput } from '../../schemas/shop/reviews';
import { endpoint } from '../endpoint';

export const listProductReviews = endpoint({
  method: 'GET',
  path: '/products/{id}/reviews',
  summary: "A product's reviews, newest first",
  access: 'member',
  query: pageQuery,
  answer: page(productReview),
});

export const saveProductReview = endpoint({
  method: 'PUT',
  path: '/products/{id}/review',
  summary: 'Write or change my review of a product that was delivered to me',
  access: 'member',
  body: productReviewInput,
  answer: productReview,
});

export const removeProductReview = endpoint({
  method: 'DELETE',
  path: '/products/{id}/review',
  summary: 'Remove my review',
  access: 'member',
  answer: done,
});
