import {
  addComment,
  editComment,
  getPost,
  listComments,
  listPosts,
  removeComment,
} from '@dodam/domain/endpoints/community/posts';
import { useApiMutation, usePagedQuery } from '../useApi';

const options = { refreshes: [listComments, getPost, listPosts] };

export function useComments(postId: string) {
  const params = { id: postId };
  const list = usePagedQuery(listComments, { params, query: { limit: 50 } }, { keep: true });
  const add = useApiMutation(addComment, options);
  const edit = useApiMutation(editComment, options);
  const remove = useApiMutation(removeComment, options);

  return {
    list,
    async add(body: string) {
      await add.mutateAsync({ params, body: { body } });
      // The new comment is the last one, so the list is read to its end.
      let read: Pick<typeof list, 'hasNextPage' | 'isError'> = list;
      while (read.hasNextPage && !read.isError) read = await list.fetchNextPage();
    },
    edit: (id: string, body: string) => edit.mutateAsync({ params: { id }, body: { body } }),
    remove: (id: string) => remove.mutateAsync({ params: { id } }),
  };
}
