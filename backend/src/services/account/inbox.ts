import { pushTime } from '@dodam/domain/rules/account/quietHours';
import type { Language, Localized } from '@dodam/domain/rules/language';
import type { NoticeKind } from '@dodam/domain/schemas/account/inbox';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import { newId } from '../../core/ids';
import { mapPage } from '../../core/paging';
import {
  countUnreadUpTo,
  insertInbox,
  insertOutbox,
  pageInbox,
  setRead,
} from '../../repository/account/inbox';

/** The text also shows on lock screens, so it holds no child's name, health note or address. */
export interface Notice {
  userId: string;
  kind: NoticeKind;
  title: Localized;
  body: Localized;
  /** A path in the app. */
  link: string | null;
}

/** Commit these with the change that they tell of. */
export function notify(ctx: Context, notices: readonly Notice[]): Writes {
  const createdAt = ctx.clock.now();
  const entries = notices.map((notice) => ({ ...notice, id: newId(), createdAt }));
  return [
    insertInbox(entries),
    ctx.ports.push && insertOutbox(entries.map(({ id, kind }) => ({ id, dueAt: pushTime(kind, createdAt) }))),
  ];
}

export const myInbox = async (ctx: Context, actor: Actor, query: PageQuery, language: Language) =>
  mapPage(await pageInbox(ctx.db, actor.id, query), (entry) => ({
    ...entry,
    title: entry.title[language],
    body: entry.body[language],
  }));

export const myUnread = async (ctx: Context, actor: Actor) => ({
  unread: await countUnreadUpTo(ctx.db, actor.id, 100),
});

export async function readEntries(ctx: Context, actor: Actor, ids?: string[]) {
  await setRead(ctx.db, actor.id, ids, ctx.clock.now());
  return myUnread(ctx, actor);
}
