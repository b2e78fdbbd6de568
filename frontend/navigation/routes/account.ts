import type { Routes } from '../route';

export type AccountRoutes = {
  Inbox: undefined;
};

export const accountRoutes: Routes<AccountRoutes> = {
  Inbox: { path: 'inbox', load: () => import('@/screens/account/InboxScreen') },
};
