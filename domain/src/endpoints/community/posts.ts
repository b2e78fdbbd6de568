import { done, page, pageQuery } from '../../schemas/common';
import {
  comment,
  commentInput,
  feedQuery,
  post,
  postChanges,
  postInput,
} from '../../schemas/community/posts';
import { endpoint } from '../endpoint';

export const listPosts = endpoint({
  method: 'GET',
  path: '/posts',
  summary: 'The posts of my neighborhood or of all, newest first',
  access: 'member',
  query: feedQuery,
  answer: page(post),
});

export const getPost = endpoint({
  method: 'GET',
  path: '/posts/{id}',
  summary: 'A post that is not hidden',
  access: 'member',
  answer: post,
});

export const addPost = endpoint({
  method: 'POST',
  path: '/posts',
  summary: 'Post to my neighborhood',
  access: 'member',
  body: postInput,
  answer: post,
});

export const editPost = endpoint({
  method: 'PATCH',
  path: '/posts/{id}',
  summary: 'Change my post',
  access: 'member',
  body: postChanges,
  answer: post,
});

export const removePost = endpoint({
  method: 'DELETE',
  path: '/posts/{id}',
  summary: 'Delete my post, with its photos and comments',
  access: 'member',
  answer: done,
});

export const likePost = endpoint({
  method: 'PUT',
  path: '/posts/{id}/like',
  summary: 'Like a post',
  access: 'member',
  answer: post,
});

export const unlikePost = endpoint({
  method: 'DELETE',
  path: '/posts/{id}/like',
  summary: 'Take my like back',
  access: 'member',
  answer: post,
});

export const listComments = endpoint({
  method: 'GET',
  path: '/posts/{id}/comments',
  summary: "A post's comments, oldest first",
  access: 'member',
  query: pageQuery,
  answer: page(comment),
});

export const addComment = endpoint({
  method: 'POST',
  path: '/posts/{id}/comments',
  summary: 'Comment on a post',
  access: 'member',
  body: commentInput,
  answer: comment,
});

export const editComment = endpoint({
  method: 'PATCH',
  path: '/comments/{id}',
  summary: 'Change my comment',
  access: 'member',
  body: commentInput,
  answer: comment,
});

export const removeComment = endpoint({
  method: 'DELETE',
  path: '/comments/{id}',
  summary: 'Delete my comment',
  access: 'member',
  answer: done,
});
