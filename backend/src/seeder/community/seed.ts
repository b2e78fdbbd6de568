import { readFile } from 'node:fs/promises';
import { MINUTE, plus } from '@dodam/domain/rules/time';
import { postInput } from '@dodam/domain/schemas/community/posts';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { packagePath } from '../../core/paths';
import { storeUpload } from '../../services/account/uploads';
import { writeComment } from '../../services/community/comments';
import { setLike, writePost } from '../../services/community/posts';
import { draw } from '../art';
import { at, type SamplePeople } from '../people';

/** `by` is a place among the sample neighbors, or -1 for the sample parent. */
const samplePost = z.object({
  by: z.number(),
  minutesAgo: z.number(),
  post: postInput,
  art: z.array(z.string()),
  likes: z.number(),
  comments: z.array(z.object({ by: z.number(), body: z.string() })),
});

export async function seedCommunity(ctx: Context, { neighbors, parent }: SamplePeople): Promise<void> {
  const file = await readFile(packagePath('backend/assets/sample-posts.json'), 'utf8');
  const member = (place: number, minutesAgo: number) => ({
    ctx: at(ctx, plus(ctx.clock.now(), -minutesAgo * MINUTE)),
    actor: neighbors[place] ?? parent,
    language: 'ko' as const,
  });

  // One transaction, so that a start that was cut short leaves no posts to be written twice.
  await ctx.db.transaction(async () => {
    for (const { by, minutesAgo, post, art, likes, comments } of z
      .array(samplePost)
      .parse(JSON.parse(file))) {
      const author = member(by, minutesAgo);
      const images: string[] = [];
      for (const name of art)
        images.push((await storeUpload(ctx, author.actor, 'post', await draw(name))).url);
      const { id } = await writePost(author, { ...post, images });
      for (let place = 0; place < likes; place++) await setLike(member(place, 0), id, true);
      for (const [index, comment] of comments.entries()) {
        await writeComment(member(comment.by, minutesAgo - 3 * (index + 1)), id, comment.body);
      }
    }
  });
}
