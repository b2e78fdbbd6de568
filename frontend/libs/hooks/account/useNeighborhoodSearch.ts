import { listCentres, listNeighborhoods } from '@dodam/domain/endpoints/account/profile';
import { nearestCentres } from '@dodam/domain/rules/account/neighborhoods';
import { SECOND } from '@dodam/domain/rules/time';
import type { Neighborhood } from '@dodam/domain/schemas/account/neighborhoods';
import { useState } from 'react';
import { call } from '@/libs/api/client';
import { locate } from '@/libs/device/location';
import { within } from '@/libs/utils/pause';
import { useApiQuery } from '../useApi';
import { useDebounced } from '../useDebounced';

const LOCATION_WAIT = 12 * SECOND;

type Located = Neighborhood[] | 'denied' | 'failed' | 'far';

/** The position is compared with the centres here on the phone. Only neighborhood ids are sent. */
async function findNearby(): Promise<Located> {
  const here = await locate();
  if (here === 'denied') return here;
  const ids = nearestCentres((await call(listCentres)).items, here).map(({ id }) => id);
  if (ids.length === 0) return 'far';
  const { items } = await call(listNeighborhoods, { query: { ids: ids.join() } });
  return items.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export type NeighborhoodSearch = ReturnType<typeof useNeighborhoodSearch>;

/** The state of `NeighborhoodPicker`: a list to search, which works whatever becomes of the location. */
export function useNeighborhoodSearch() {
  const [text, setText] = useState('');
  const [located, setLocated] = useState<Located>();
  const q = useDebounced(text.trim());
  const query = useApiQuery(
    listNeighborhoods,
    { query: { q: q || undefined, limit: 40 } },
    { keepPrevious: true },
  );

  async function findMe() {
    const outcome = (await within(LOCATION_WAIT, findNearby()).catch(() => undefined)) ?? 'failed';
    setLocated(outcome);
    if (Array.isArray(outcome)) setText('');
  }

  return {
    text,
    setText,
    query,
    findMe,
    nearby: Array.isArray(located) && !text ? located : undefined,
    trouble: typeof located === 'string' ? located : undefined,
  };
}
