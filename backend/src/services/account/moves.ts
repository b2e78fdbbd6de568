import { assertMove, type Move } from '@dodam/domain/rules/moves';
import type { Instant } from '@dodam/domain/rules/time';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../core/context';
import type { Writes } from '../../core/database/writes';
import type { TimelineRow } from '../../models/account/history';
import { changeSubject, insertTimeline } from '../../repository/account/history';
import { notify, type Notice } from './inbox';

/** `version` rises with every change, which is what makes a move a compare-and-set. */
interface Movable {
  id: string;
  status: string;
  version: number;
}

interface MoveRequest<Row, Name, Party> {
  row: Row;
  name: Name;
  by: Party;
  /** Fields beside `status` that change with it. */
  set?: Partial<Row>;
  note?: string | null;
  notices?: readonly Notice[];
  /** Judges the move at another instant, such as when its payment began. */
  asOf?: Instant;
}

/**
 * The one way in which a status changes. The function that this returns refuses what the table does not allow,
 * and gives the row as it will be, with the writes to commit: the compare-and-set, the timeline and the inbox.
 */
export function mover<Subject extends { status: string }, Name extends string, Party extends string>(
  table: PgTable,
  moves: Record<Name, Move<Subject, Party>>,
) {
  return <Row extends Subject & Movable>(ctx: Context, request: MoveRequest<Row, Name, Party>) => {
    const { row, name, by, set, note = null, notices = [], asOf } = request;
    const at = ctx.clock.now();
    assertMove(moves[name], row, by, asOf ?? at);
    const changes = { ...set, status: moves[name].to, version: row.version + 1 };
    const entry: TimelineRow = { subjectId: row.id, event: name, status: changes.status, by, note, at };
    const writes: Writes = [
      changeSubject(table, { id: row.id, version: row.version }, changes),
      insertTimeline([entry]),
      notify(ctx, notices),
    ];
    return { row: { ...row, ...changes } as Row, entry, writes };
  };
}
