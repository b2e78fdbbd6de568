import { MANGWON_1 } from '../../src/seeder/starter';

export const HOME = {
  recipient: '하루맘',
  phone: '010-1234-5678',
  line1: '예시로 12',
  line2: '302호',
  postcode: '04021',
};

export const PROFILE = {
  nickname: '하루맘',
  stage: 'toddler',
  neighborhoodId: MANGWON_1,
  acceptTerms: true,
};

export const PRODUCT = {
  title: '배앓이 방지 젖병 세트',
  description: '',
  images: [],
  category: 'feeding',
  price: 25_000,
  stock: 20,
  curated: true,
  active: true,
  options: [],
};
