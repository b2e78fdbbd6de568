import { sql } from 'drizzle-orm';
import type { Invariant } from '../audit';

export const communityInvariants: Invariant[] = [
  {
    broken: 'Posts whose likes or comments differ from a recount',
    offenders: sql`
      select id from posts
      left join (select post_id as id, count(*) as likes from post_likes group by 1) liked using (id)
      left join (select post_id as id, count(*) as shown from comments where not hidden group by 1) answered using (id)
      where (like_count, comment_count) <> (coalesce(likes, 0), coalesce(shown, 0))`,
  },
];
