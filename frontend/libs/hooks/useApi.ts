import type { Endpoint } from '@dodam/domain/endpoints/endpoint';
import { MINUTE, SECOND } from '@dodam/domain/rules/time';
import type { Page } from '@dodam/domain/schemas/common';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { callUnchecked, type Answer, type AnyInput, type Input, type InputAnd } from '@/libs/api/client';
import { keyOf, refresh, type Keep } from '@/libs/api/queryClient';
import { within } from '@/libs/utils/pause';
import { useScreenState } from './useScreenState';

interface ReadOptions<Data = never> {
  /** Saves the answer on the device for offline use. Never for operators' lists or private details. */
  keep?: Keep<Data>;
  enabled?: boolean;
  /** Shows the last answer while one for a new input loads, as a search does. */
  keepPrevious?: boolean;
}

type QueryOptions<Data> = ReadOptions<Data> &
  Pick<UseQueryOptions<Data>, 'placeholderData' | 'refetchInterval' | 'staleTime' | 'gcTime'>;

function useReadOptions({ keep, enabled, keepPrevious }: ReadOptions) {
  return {
    enabled,
    // A covered screen fetches nothing, and catches up when the person returns to it.
    subscribed: useScreenState().focused,
    ...(keep && { meta: { keep }, gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** `useApiQuery(getOrder, { params: { id } }, { keep: true })` */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputAnd<E, QueryOptions<Answer<E>>>
) {
  const { keep, enabled, keepPrevious, ...rest } = options ?? {};
  return useQuery<Answer<E>>({
    queryKey: keyOf<Endpoint>(endpoint, input ?? {}),
    queryFn: () => callUnchecked(endpoint, input as AnyInput),
    ...useReadOptions({ keep, enabled, keepPrevious }),
    ...rest,
  });
}

type ItemOf<E extends Endpoint> = Answer<E> extends Page<infer Item> ? Item : never;

const allItems = <Item>({ pages }: { pages: Page<Item>[] }): Item[] => pages.flatMap((page) => page.items);

/** An endless list. `data` is the items of all the pages loaded so far. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputAnd<E, ReadOptions & { refetchInterval?: number }>
) {
  const parts = (input ?? {}) as AnyInput;
  return useInfiniteQuery({
    queryKey: [...keyOf<Endpoint>(endpoint, parts), 'pages'],
    queryFn: async ({ pageParam }) =>
      (await callUnchecked(endpoint, {
        ...parts,
        query: { ...parts.query, cursor: pageParam ?? undefined },
      })) as Page<ItemOf<E>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<E>>,
    // Coming back from an item should not fetch a long list all over again.
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? MINUTE : 0),
    refetchInterval: options?.refetchInterval,
    ...useReadOptions(options ?? {}),
  });
}

interface ChangeOptions<E extends Endpoint> {
  /** The reads that this call makes out of date. A failure refreshes them too, since it often means that they were. */
  refreshes?: Endpoint[];
  onSuccess?: (answer: Answer<E>, input: Input<E>) => unknown;
}

/** `useApiMutation(cancelOrder, { refreshes: [getOrder, listOrders] })` */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], onSuccess }: ChangeOptions<E> = {},
) {
  return useMutation({
    mutationFn: (input: Input<E>) => callUnchecked(endpoint, input as AnyInput),
    async onSuccess(answer, input) {
      await onSuccess?.(answer, input);
      // The button stays busy until the screen shows the change, unless that takes long.
      await within(2 * SECOND, refresh(...refreshes));
    },
    onError: () => void refresh(...refreshes),
  });
}
