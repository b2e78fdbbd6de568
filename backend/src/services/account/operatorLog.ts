import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import { insertOperatorLog } from '../../repository/account/history';

/** Every operator's call that changes something is logged by its route. */
export const operatorLine = (ctx: Context, actor: Actor, action: string, targetId?: string) =>
  insertOperatorLog({ id: newId(), operatorId: actor.id, action, targetId, createdAt: ctx.clock.now() });

/** A service logs views of private data. */
export const logOperator = (ctx: Context, actor: Actor, action: string, targetId?: string) =>
  ctx.db.commit(operatorLine(ctx, actor, action, targetId));
