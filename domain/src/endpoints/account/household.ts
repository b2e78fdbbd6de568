import { address, addressInput } from '../../schemas/account/addresses';
import { careCard, careCardInput, child, childInput } from '../../schemas/account/children';
import { done, page, pageQuery } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const listChildren = endpoint({
  method: 'GET',
  path: '/me/children',
  summary: 'My children, in the order added',
  access: 'member',
  query: pageQuery,
  answer: page(child),
});

export const addChild = endpoint({
  method: 'POST',
  path: '/me/children',
  summary: 'Add a child or a pregnancy',
  access: 'member',
  body: childInput,
  answer: child,
});

export const saveChild = endpoint({
  method: 'PUT',
  path: '/me/children/{id}',
  summary: 'Change a child',
  access: 'member',
  body: childInput,
  answer: child,
});

export const removeChild = endpoint({
  method: 'DELETE',
  path: '/me/children/{id}',
  summary: 'Remove a child or a pregnancy, with its care card',
  access: 'member',
  answer: done,
});

export const getCareCard = endpoint({
  method: 'GET',
  path: '/me/children/{id}/care-card',
  summary: "A child's care card",
  access: 'member',
  answer: careCard,
});

export const saveCareCard = endpoint({
  method: 'PUT',
  path: '/me/children/{id}/care-card',
  summary: "Change a child's care card",
  access: 'member',
  body: careCardInput,
  answer: careCard,
});

export const listAddresses = endpoint({
  method: 'GET',
  path: '/me/addresses',
  summary: 'My addresses, in the order added',
  access: 'member',
  query: pageQuery,
  answer: page(address),
});

export const addAddress = endpoint({
  method: 'POST',
  path: '/me/addresses',
  summary: 'Add an address; the first is the default',
  access: 'member',
  body: addressInput,
  answer: address,
});

export const saveAddress = endpoint({
  method: 'PUT',
  path: '/me/addresses/{id}',
  summary: 'Change an address',
  access: 'member',
  body: addressInput,
  answer: address,
});

export const removeAddress = endpoint({
  method: 'DELETE',
  path: '/me/addresses/{id}',
  summary: 'Remove an address',
  access: 'member',
  answer: done,
});
