import { z } from 'zod';
import { user } from '../../schemas/account/users';
import { comingUp, deletionBlocker, noticeSettings } from '../../schemas/family/overview';
import { endpoint } from '../endpoint';

export const getComingUp = endpoint({
  method: 'GET',
  path: '/me/coming-up',
  summary: 'My next bookings, my parcels, and what waits for me',
  access: 'member',
  answer: comingUp,
});

export const getNoticeSettings = endpoint({
  method: 'GET',
  path: '/me/notifications',
  summary: 'Which kinds of notice are pushed to me',
  access: 'member',
  answer: noticeSettings,
});

export const saveNoticeSettings = endpoint({
  method: 'PUT',
  path: '/me/notifications',
  summary: 'Change which kinds of notice are pushed to me',
  access: 'member',
  body: noticeSettings,
  answer: noticeSettings,
});

export const exportMyData = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything stored about me, as a JSON file',
  access: 'member',
});

export const listDeletionBlockers = endpoint({
  method: 'GET',
  path: '/me/deletion',
  summary: 'What must end before my account can be deleted',
  access: 'member',
  answer: z.object({ blockers: z.array(deletionBlocker) }),
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete my account',
  access: 'member',
  query: z.object({ removePosts: z.stringbool().default(false).describe('Also remove what I wrote') }),
  answer: user,
});
