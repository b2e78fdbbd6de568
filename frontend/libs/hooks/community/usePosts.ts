import {
  addPost,
  editPost,
  getPost,
  likePost,
  listPosts,
  removePost,
  unlikePost,
} from '@dodam/domain/endpoints/community/posts';
import type { Stage } from '@dodam/domain/schemas/account/users';
import type { Page } from '@dodam/domain/schemas/common';
import type { FeedScope, Post } from '@dodam/domain/schemas/community/posts';
import type { InfiniteData } from '@tanstack/react-query';
import type { Input } from '@/libs/api/client';
import { keyOf, queryClient, refresh, setAnswer } from '@/libs/api/queryClient';
import { useApiMutation, useApiQuery, usePagedQuery } from '../useApi';

export type PostValues = Input<typeof addPost>['body'];

export const usePostList = (scope: FeedScope, stage: Stage | undefined) =>
  usePagedQuery(listPosts, { query: { scope, stage } }, { keep: true });

export const usePostSearch = (q: string) =>
  usePagedQuery(listPosts, { query: { scope: 'all', q } }, { enabled: q !== '', keepPrevious: q !== '' });

const listedPost = (id: string) =>
  queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: keyOf(listPosts) })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find((post) => post.id === id);

/** A post in a list opens at once, and offline too. */
export const usePost = (id = '') =>
  useApiQuery(
    getPost,
    { params: { id } },
    { keep: true, enabled: id !== '', placeholderData: () => listedPost(id) },
  );

const showsPost = {
  refreshes: [listPosts],
  onSuccess: (post: Post) => setAnswer(getPost, { params: { id: post.id } }, post),
};

/** Adds a post, or changes the one with this id. */
export function useSavePost() {
  const add = useApiMutation(addPost, showsPost);
  const edit = useApiMutation(editPost, showsPost);
  return (body: PostValues, id?: string) =>
    id ? edit.mutateAsync({ params: { id }, body }) : add.mutateAsync({ body });
}

export function useLike() {
  const like = useApiMutation(likePost, showsPost);
  const unlike = useApiMutation(unlikePost, showsPost);
  return ({ id, liked }: Post) => (liked ? unlike : like).mutateAsync({ params: { id } });
}

export const useRemovePost = () =>
  useApiMutation(removePost, { refreshes: [listPosts], onSuccess: () => void refresh(getPost) });
