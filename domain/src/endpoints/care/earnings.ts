import { earning, earnings, payout, payoutDetail } from '../../schemas/care/earnings';
import { page, pageQuery } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const getEarnings = endpoint({
  method: 'GET',
  path: '/earnings',
  summary: 'What I have earned and been paid',
  access: 'member',
  answer: earnings,
});

export const listEarnings = endpoint({
  method: 'GET',
  path: '/earnings/sessions',
  summary: 'My earnings, latest first',
  access: 'member',
  query: pageQuery,
  answer: page(earning),
});

export const listPayouts = endpoint({
  method: 'GET',
  path: '/earnings/payouts',
  summary: 'My payouts, latest first',
  access: 'member',
  query: pageQuery,
  answer: page(payout),
});

export const getPayout = endpoint({
  method: 'GET',
  path: '/earnings/payouts/{id}',
  summary: 'A payout, with the earnings that it covers',
  access: 'member',
  answer: payoutDetail,
});
