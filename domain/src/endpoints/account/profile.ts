import { z } from 'zod';
import { centre, neighborhood, neighborhoodQuery } from '../../schemas/account/neighborhoods';
import { blockedMember, profileInput, user } from '../../schemas/account/users';
import { done, page, pageQuery } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in person',
  access: 'member',
  answer: user,
});

export const saveProfile = endpoint({
  method: 'PUT',
  path: '/me/profile',
  summary: 'Set up or change the profile',
  access: 'member',
  body: profileInput,
  answer: user,
});

export const listNeighborhoods = endpoint({
  method: 'GET',
  path: '/neighborhoods',
  summary: 'Find neighborhoods by name, in Korean or English',
  access: 'guest',
  query: neighborhoodQuery,
  answer: page(neighborhood),
});

export const listCentres = endpoint({
  method: 'GET',
  path: '/neighborhoods/centres',
  summary: 'The centre of every neighborhood, unpaged',
  access: 'guest',
  answer: z.object({ items: z.array(centre), nextCursor: z.null() }),
});

export const listBlocks = endpoint({
  method: 'GET',
  path: '/me/blocks',
  summary: 'The members whom I blocked',
  access: 'member',
  query: pageQuery,
  answer: page(blockedMember),
});

export const addBlock = endpoint({
  method: 'PUT',
  path: '/me/blocks/{userId}',
  summary: 'Block a member',
  access: 'member',
  answer: done,
});

export const removeBlock = endpoint({
  method: 'DELETE',
  path: '/me/blocks/{userId}',
  summary: 'Lift a block',
  access: 'member',
  answer: done,
});
