import { communityInvariants } from '../repository/community/invariants';
import { postRoutes } from '../routes/community/posts';
import { reportedComment } from '../services/community/comments';
import { mayViewPostPhoto, reportedPost } from '../services/community/posts';
import type { Area } from './area';

export const community: Area = {
  routes: postRoutes,
  invariants: communityInvariants,
  hooks: {
    mayViewFile: { post: mayViewPostPhoto },
    reportable: { post: reportedPost, comment: reportedComment },
  },
};
