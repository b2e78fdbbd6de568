import type { z } from 'zod';

/** One call of the API. The server's route, the app's client and the OpenAPI document all come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `{name}` for each parameter. A parameter is an id. */
  path: string;
  summary: string;
  /** `guest` is anyone, `member` anyone signed in, `admin` an operator. */
  access: 'guest' | 'member' | 'admin';
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes one multipart field, `file`, in place of a body. */
  upload?: true;
  /** Left out when the answer is a file. */
  answer?: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type ParamNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | ParamNames<Rest>
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;

type Part = 'query' | 'body' | 'answer';

/** A part of a call as it travels: what the app sends and receives. */
export type Wire<E extends Endpoint, P extends Part> = E[P] extends z.ZodType ? z.input<E[P]> : undefined;

/** A part of a call as the server holds it: cleaned, with defaults and dates. */
export type Parsed<E extends Endpoint, P extends Part> = E[P] extends z.ZodType ? z.output<E[P]> : undefined;

export const fillPath = (path: string, fill: (name: string) => string): string =>
  path.replace(/\{(\w+)\}/g, (_, name: string) => fill(name));
