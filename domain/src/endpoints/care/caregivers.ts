import {
  caregiverCard,
  caregiverDetail,
  caregiverQuery,
  caregiverResults,
} from '../../schemas/care/caregivers';
import { publicReview } from '../../schemas/care/reviews';
import { freeTimeList, freeTimesQuery } from '../../schemas/care/times';
import { done, page, pageQuery } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const searchCaregivers = endpoint({
  method: 'GET',
  path: '/caregivers',
  summary: 'Caregivers in and next to my neighborhood; with a time, only those who can take it',
  access: 'member',
  query: caregiverQuery,
  answer: caregiverResults,
});

export const getCaregiver = endpoint({
  method: 'GET',
  path: '/caregivers/{userId}',
  summary: "A caregiver's public profile",
  access: 'member',
  answer: caregiverDetail,
});

export const getFreeTimes = endpoint({
  method: 'GET',
  path: '/caregivers/{userId}/free-times',
  summary: 'When a caregiver can be asked for',
  access: 'member',
  query: freeTimesQuery,
  answer: freeTimeList,
});

export const listCaregiverReviews = endpoint({
  method: 'GET',
  path: '/caregivers/{userId}/reviews',
  summary: "A caregiver's reviews, newest first",
  access: 'member',
  query: pageQuery,
  answer: page(publicReview),
});

export const listSavedCaregivers = endpoint({
  method: 'GET',
  path: '/me/saved-caregivers',
  summary: 'The caregivers whom I saved, latest first',
  access: 'member',
  query: pageQuery,
  answer: page(caregiverCard),
});

export const saveCaregiver = endpoint({
  method: 'PUT',
  path: '/me/saved-caregivers/{userId}',
  summary: 'Save a caregiver',
  access: 'member',
  answer: done,
});

export const unsaveCaregiver = endpoint({
  method: 'DELETE',
  path: '/me/saved-caregivers/{userId}',
  summary: 'Take a caregiver off my saved list',
  access: 'member',
  answer: done,
});
