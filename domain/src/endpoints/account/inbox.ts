import { deviceInput, inboxEntry, markReadInput, unreadCount } from '../../schemas/account/inbox';
import { done, page, pageQuery } from '../../schemas/common';
import { endpoint } from '../endpoint';

export const listInbox = endpoint({
  method: 'GET',
  path: '/inbox',
  summary: 'My notifications, newest first',
  access: 'member',
  query: pageQuery,
  answer: page(inboxEntry),
});

export const countUnread = endpoint({
  method: 'GET',
  path: '/inbox/unread',
  summary: 'How many notifications are unread, up to 100',
  access: 'member',
  answer: unreadCount,
});

export const markRead = endpoint({
  method: 'POST',
  path: '/inbox/read',
  summary: 'Mark notifications as read',
  access: 'member',
  body: markReadInput,
  answer: unreadCount,
});

export const registerDevice = endpoint({
  method: 'POST',
  path: '/devices',
  summary: 'Make this sign-in the one owner of a push token',
  access: 'member',
  body: deviceInput,
  answer: done,
});
