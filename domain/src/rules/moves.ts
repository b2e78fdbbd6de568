import { invalidState, type Refusal } from '../refusals/common';
import { isBefore, type Instant } from './time';

/** One row of a table of state moves. The server enforces the table, and the app derives its buttons from it. */
export interface Move<Subject extends { status: string }, Party extends string> {
  from: readonly Subject['status'][];
  to: Subject['status'];
  by: readonly Party[];
  /** The move is possible from this instant on. */
  opens?: (subject: Subject) => Instant;
  /** The move is refused from this instant on, whether or not a sweep has run. */
  deadline?: (subject: Subject) => Instant;
  /** A condition on the fields beside `status`. */
  when?: (subject: Subject) => boolean;
  /** What to say outside the move's hours, where the general sentence would puzzle. */
  tooEarly?: () => Refusal;
  tooLate?: () => Refusal;
}

type Obstacle = 'state' | 'tooEarly' | 'tooLate';

function obstacle<S extends { status: string }, P extends string>(
  move: Move<S, P>,
  subject: S,
  party: P,
  now: Instant,
): Obstacle | undefined {
  if (!move.from.includes(subject.status) || !move.by.includes(party)) return 'state';
  if (move.when && !move.when(subject)) return 'state';
  if (move.opens && isBefore(now, move.opens(subject))) return 'tooEarly';
  if (move.deadline && !isBefore(now, move.deadline(subject))) return 'tooLate';
  return undefined;
}

export function assertMove<S extends { status: string }, P extends string>(
  move: Move<S, P>,
  subject: NoInfer<S>,
  party: NoInfer<P>,
  now: Instant,
): void {
  const found = obstacle(move, subject, party, now);
  if (found) throw (found === 'state' ? undefined : move[found]?.()) ?? invalidState();
}

/** The names of the moves that this party may make now. */
export function openMoves<Name extends string, S extends { status: string }, P extends string>(
  table: Record<Name, Move<S, P>>,
  subject: NoInfer<S>,
  party: NoInfer<P>,
  now: Instant,
): Name[] {
  return (Object.keys(table) as Name[]).filter((name) => !obstacle(table[name], subject, party, now));
}
