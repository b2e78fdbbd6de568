import { gzipSync } from 'node:zlib';
import type { Endpoint, ParamsOf, Parsed } from '@dodam/domain/endpoints/endpoint';
import type { Language } from '@dodam/domain/rules/language';
import { z } from 'zod';
import type { Actor } from '../core/access';
import type { Context } from '../core/context';
import type { Decision } from '../core/database/writes';

/** An answer that is ready to send, such as a file or a cached page. */
export class Reply {
  constructor(
    readonly status: number,
    readonly body: string | Buffer,
    readonly headers: Record<string, string> = {},
  ) {}
}

/** An answer that will be sent many times, so it is turned into bytes once and compressed once. */
export class KeptReply extends Reply {
  private compressed: Reply | undefined;

  constructor({ status, body, headers }: Reply) {
    super(status, Buffer.from(body), headers);
  }

  gzipped(): Reply {
    return (this.compressed ??= new Reply(this.status, gzipSync(this.body), {
      ...this.headers,
      'content-encoding': 'gzip',
    }));
  }
}

const checkers = new Map<Endpoint, z.ZodType>();

/** Zod compiles parsing but not encoding, so an answer is parsed as the server holds it, and JSON writes its dates. */
function checkerOf(endpoint: Endpoint): z.ZodType {
  let checker = checkers.get(endpoint);
  if (!checker) checkers.set(endpoint, (checker = z.compile(z.output(endpoint.answer ?? z.never()))));
  return checker;
}

/** Going through the schema drops every field that the endpoint does not declare. */
export const reply = <E extends Endpoint>(endpoint: E, answer: Parsed<E, 'answer'>, status = 200): Reply =>
  new Reply(status, JSON.stringify(checkerOf(endpoint).parse(answer)));

export interface Call<E extends Endpoint> {
  ctx: Context;
  actor: E['access'] extends 'guest' ? undefined : Actor;
  params: ParamsOf<E>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  file: E['upload'] extends true ? Buffer : undefined;
  language: Language;
  /** The caller's network address. */
  address: string;
}

interface RouteOptions<Input = never> {
  /**
   * The service is safe to run twice, and is not wrapped in a transaction with its idempotency key.
   * One that waits for the processor must say this.
   */
  resumable?: true;
  /** True of a call that saves nothing, which the operator log leaves out. */
  isPreview?(call: Input): boolean;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  /** The service only reads, and leaves its writes to be committed with the idempotency key. */
  decides?: true;
  handle(call: never): Promise<Decision<Reply>>;
}

// A service with nothing to say answers `{ ok: true }`.
type Result<E extends Endpoint> =
  // eslint-disable-next-line @typescript-eslint/no-invalid-void-type
  Parsed<E, 'answer'> extends { ok: true } ? void : Parsed<E, 'answer'> | Reply;

/** Binds an endpoint to one service call. When the service loses a race, it is run again. */
export function route<E extends Endpoint>(
  endpoint: E,
  serve: (call: Call<E>) => Promise<Result<E>>,
  options: RouteOptions<Call<E>> = {},
): Route {
  return {
    ...options,
    endpoint,
    async handle(call: Call<E>) {
      const result: unknown = await serve(call);
      if (result instanceof Reply) return { answer: result };
      return { answer: reply(endpoint, (result ?? { ok: true }) as Parsed<E, 'answer'>) };
    },
  };
}

/** For hot paths: the whole call, with its idempotency key, is one statement and needs no transaction. */
export function decidingRoute<E extends Endpoint>(
  endpoint: E,
  decide: (call: Call<E>) => Promise<Decision<Parsed<E, 'answer'>>>,
): Route {
  return {
    endpoint,
    decides: true,
    async handle(call: Call<E>) {
      const { answer, writes } = await decide(call);
      return { answer: reply(endpoint, answer), writes };
    },
  };
}
