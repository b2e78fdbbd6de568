import type { Routes } from '../route';

export type CommunityRoutes = {
  Post: { id: string };
  PostEditor: { id: string } | undefined;
  PostSearch: undefined;
  Blocks: undefined;
};

export const communityRoutes: Routes<CommunityRoutes> = {
  Post: { path: 'posts/:id', load: () => import('@/screens/community/PostScreen') },
  PostEditor: { path: 'community/write', load: () => import('@/screens/community/PostEditorScreen') },
  PostSearch: { path: 'community/search', load: () => import('@/screens/community/PostSearchScreen') },
  Blocks: { path: 'blocked', load: () => import('@/screens/community/BlocksScreen') },
};
