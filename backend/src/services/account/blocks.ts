import { cannotBlockSelf } from '@dodam/domain/refusals/account';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { deleteBlock, insertBlock, pageBlocks } from '../../repository/account/blocks';
import { presentMember } from './profile';

export const blockedBy = (ctx: Context, actor: Actor, query: PageQuery) =>
  pageBlocks(ctx.db, actor.id, query);

export async function block(ctx: Context, actor: Actor, blockedId: string): Promise<void> {
  if (blockedId === actor.id) throw cannotBlockSelf();
  await presentMember(ctx, blockedId);
  await ctx.db.commit(insertBlock({ blockerId: actor.id, blockedId, createdAt: ctx.clock.now() }));
}

export const unblock = (ctx: Context, actor: Actor, blockedId: string) =>
  deleteBlock(ctx.db, actor.id, blockedId);
