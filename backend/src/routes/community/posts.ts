import * as api from '@dodam/domain/endpoints/community/posts';
import { commentsOn, eraseComment, rewriteComment, writeComment } from '../../services/community/comments';
import { erasePost, feed, readPost, rewritePost, setLike, writePost } from '../../services/community/posts';
import { route } from '../route';

export const postRoutes = [
  route(api.listPosts, (call) => feed(call, call.query)),
  route(api.getPost, (call) => readPost(call, call.params.id)),
  route(api.addPost, (call) => writePost(call, call.body)),
  route(api.editPost, (call) => rewritePost(call, call.params.id, call.body)),
  route(api.removePost, (call) => erasePost(call, call.params.id)),
  route(api.likePost, (call) => setLike(call, call.params.id, true)),
  route(api.unlikePost, (call) => setLike(call, call.params.id, false)),
  route(api.listComments, (call) => commentsOn(call, call.params.id, call.query)),
  route(api.addComment, (call) => writeComment(call, call.params.id, call.body.body)),
  route(api.editComment, (call) => rewriteComment(call, call.params.id, call.body.body)),
  route(api.removeComment, (call) => eraseComment(call, call.params.id)),
];
