import type { Endpoint } from '@dodam/domain/endpoints/endpoint';
import { DAY } from '@dodam/domain/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import { database } from '@/libs/device/database';
import { isOnline } from '@/libs/stores/connection';
import { useSession } from '@/libs/stores/session';
import type { Answer, Input } from './client';
import { hasCode, isRefusal } from './errors';

const KEEP_FOR = 14 * DAY;

/** Raise this when a kept answer changes shape, so that old copies are dropped. */
const CACHE_VERSION = 1;

// The two sides of a booking see each other's number for a time only, so a saved answer never holds it.
const NEVER_KEPT = new Set(['parentPhone', 'caregiverPhone']);
const serialize = (cache: unknown) =>
  JSON.stringify(cache, (key, value: unknown) =>
    // An answer that passed its rule stays kept after a restart, when the rule itself is gone.
    NEVER_KEPT.has(key) ? null : key === 'keep' ? true : value,
  );

/** A query's `meta.keep`: whether its answer is saved on the device. */
export type Keep<Data> = boolean | ((answer: Data) => boolean);

function isKept({ meta, state }: Query): boolean {
  const keep = meta?.keep as Keep<unknown> | undefined;
  const fresh = state.data !== undefined && Date.now() - state.dataUpdatedAt < KEEP_FOR;
  return fresh && (typeof keep === 'function' ? keep(state.data) : keep === true);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      refetchOnReconnect: 'always',
      retry: (failures, error) =>
        failures < 1 && !isRefusal(error) && !hasCode(error, 'timeout', 'signed_out'),
    },
    // A change fails at once when offline. It must never wait and then act unasked.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

/** The cache key of one call, or with no input the prefix of all calls to that endpoint. */
export const keyOf = <E extends Endpoint>(endpoint: E, input?: Input<E>) =>
  input ? [endpoint.path, input] : [endpoint.path];

/** Fetches again what these endpoints answered: now if it is on screen, else when next shown. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}

/** An answer that crashes its screen would do so at every retry, before it could be fetched again. */
export function forgetIdleAnswers(): void {
  if (isOnline()) queryClient.removeQueries({ type: 'inactive' });
}

/** Puts an answer where `useApiQuery(endpoint, input)` reads it. */
export function setAnswer<E extends Endpoint>(endpoint: E, input: Input<E>, answer: Answer<E>): void {
  const queryKey = keyOf(endpoint, input);
  // A read that began earlier would overwrite it with older data.
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<unknown>(queryKey, answer);
}

/** Restores the signed-in person's kept answers, and goes on saving them until they sign out. */
export async function keepCache(): Promise<void> {
  const { user, lifetime } = useSession.getState();
  if (!user) return;
  const setItem = async (key: string, value: string) => {
    if (!lifetime.signal.aborted) await database.setItem(key, value);
  };
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: { ...database, setItem },
      serialize,
      retry: removeOldestQuery,
    }),
    buster: `${CACHE_VERSION}.${user.id}`,
    maxAge: KEEP_FOR,
    dehydrateOptions: { shouldDehydrateQuery: isKept },
  });
  lifetime.signal.addEventListener('abort', stop);
  // An unreadable cache has been dropped by now, and the app starts without it.
  await restored.catch(() => undefined);
}
