import { cannotBlockSelf } from '@dodam/domain/refusals/account';
import { found } from '@dodam/domain/refusals/common';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { deleteBlock, insertBlock, pageBlocks } from '../../repository/account/blocks';
import { findUser } from '../../repository/account/users';

export const blockedBy = (ctx: Context, actor: Actor, query: PageQuery) =>
  pageBlocks(ctx.db, actor.id, query);

export async function block(ctx: Context, actor: Actor, blockedId: string): Promise<void> {
  if (blockedId === actor.id) throw cannotBlockSelf();
  found(await findUser(ctx.db, blockedId));
  await ctx.db.commit(
    insertBlock({ blockerId: actor.id, blockedId, createdAt: ctx.clock.now() }),
    await Promise.all(ctx.hooks.map(async (area) => area.blocking?.(ctx, actor.id, blockedId))),
  );
}

export const unblock = (ctx: Context, actor: Actor, blockedId: string) =>
  deleteBlock(ctx.db, actor.id, blockedId);
