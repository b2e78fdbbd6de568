import { DrizzleQueryError } from 'drizzle-orm';

/** Stops a command with a sentence for the operator, and no stack trace. */
export class CommandError extends Error {}

/** The database could not be reached, or went away in mid-call. */
export class DatabaseDown extends Error {}

/** An outside party failed. The message is ours, and safe to log. */
export class ServiceDown extends Error {}

// Drizzle's own message holds the query's parameters, so only its cause is ever looked at.
const unwrap = (error: unknown): unknown => (error instanceof DrizzleQueryError ? error.cause : error);

/** The SQLSTATE of a database error. */
export function sqlState(error: unknown): string | undefined {
  const cause = unwrap(error);
  return cause instanceof Error && 'severity' in cause && 'code' in cause ? String(cause.code) : undefined;
}

const RACES = new Set(['23503', '23505', '23514', '23P01', '40001', '40P01']);

/** A compare-and-set or a constraint lost to another writer: reading again will tell what is true now. */
export const isLostRace = (error: unknown): boolean => RACES.has(sqlState(error) ?? '');

/** A value that the database cannot hold or compare, as in a made-up cursor. */
export const isBadValue = (error: unknown): boolean => sqlState(error)?.startsWith('22') ?? false;

export const isDatabaseDown = (error: unknown): boolean =>
  unwrap(error) instanceof DatabaseDown || /^(08|53|57)/.test(sqlState(error) ?? '');

// An e-mail address, a token, or a run of digits as long as a code. Library messages can quote their input.
const PERSONAL = /[^\s"'<]{1,64}@[^\s"'>]+|eyJ[\w.-]+|\d[\d -]{4,}\d/g;

/** What may be logged of an error. A database's message can quote people's data, so it is left out. */
export function loggable(error: unknown): Record<string, unknown> {
  const cause = unwrap(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const state = sqlState(cause);
  const frames = (error as Error).stack?.split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: cause.constructor.name,
    message: state?.match(/^2[23]/) ? undefined : cause.message.slice(0, 500).replace(PERSONAL, '…'),
    sqlState: state,
    constraint: 'constraint' in cause ? cause.constraint : undefined,
    frames,
  };
}

const MAX_RUNS = 8;

/** Runs `work` again when it loses a race, so that it decides on fresh rows. */
export async function retryRaces<Result>(work: (run: number) => Promise<Result>): Promise<Result> {
  for (let run = 1; ; run++) {
    try {
      return await work(run);
    } catch (error) {
      if (run === MAX_RUNS || !isLostRace(error)) throw error;
    }
  }
}
