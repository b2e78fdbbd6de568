import { fillPath, type Endpoint, type ParamsOf, type Wire } from '@dodam/domain/endpoints/endpoint';
import { MINUTE } from '@dodam/domain/rules/time';
import { fileForm } from '@/libs/device/fileForm';
import type { PickedFile } from '@/libs/device/types';
import { useSession } from '@/libs/stores/session';
import { send, type Request } from './http';
import { withIdempotencyKey } from './idempotency';
import { sendSignedIn } from './tokens';

type Empty = Record<never, never>;

/** Absent when the endpoint has no such part, and optional when nothing in it is required. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? Empty
  : Empty extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

export type Input<E extends Endpoint> = Part<'params', ParamsOf<E>> &
  Part<'query', Wire<E, 'query'>> &
  Part<'body', Wire<E, 'body'>> &
  Part<'file', E['upload'] extends true ? PickedFile : undefined>;

export type Answer<E extends Endpoint> = Wire<E, 'answer'>;

/** The input, which may be left out when nothing in it is required, and then the rest. */
export type InputAnd<E extends Endpoint, Options> =
  Empty extends Input<E> ? [input?: Input<E>, options?: Options] : [input: Input<E>, options?: Options];

export interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  file?: PickedFile;
}

const FILE_TIMEOUT = 2 * MINUTE;

export async function callUnchecked<E extends Endpoint>(
  endpoint: E,
  input: AnyInput = {},
): Promise<Answer<E>> {
  const { user, lifetime } = useSession.getState();
  const url = fillPath(endpoint.path, (name) => encodeURIComponent(input.params?.[name] ?? ''));
  const request: Request = { method: endpoint.method, url, params: input.query, signal: lifetime.signal };
  // Left to itself, axios labels a call without a body as a form.
  if (endpoint.method !== 'GET') request.data = input.body ?? {};

  if (input.file) {
    const headers = { 'Content-Type': 'multipart/form-data' };
    return sendSignedIn({ ...request, headers, data: await fileForm(input.file), timeout: FILE_TIMEOUT });
  }
  if (endpoint.access === 'guest' && !user) return send(request);
  if (endpoint.method !== 'POST') return sendSignedIn(request);
  return withIdempotencyKey([user?.id, url, input], (key) =>
    sendSignedIn({ ...request, headers: { 'Idempotency-Key': key } }),
  );
}

/** `call(getOrder, { params: { id } })`. Rejects with an `ApiError`. */
export const call = <E extends Endpoint>(endpoint: E, ...[input]: InputAnd<E, never>): Promise<Answer<E>> =>
  callUnchecked(endpoint, input as AnyInput);

/** Fetches a private file with the token, as a `data:` address that lives only in memory. */
export async function download(url: string, query?: object): Promise<string> {
  // The token goes to our own server and nowhere else.
  const request = { url, params: query, allowAbsoluteUrls: false, timeout: FILE_TIMEOUT };
  const { signal } = useSession.getState().lifetime;
  const blob = await sendSignedIn<Blob>({ ...request, responseType: 'blob', signal });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
