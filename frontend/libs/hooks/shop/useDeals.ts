import { listActiveDeals, listUpcomingDeals } from '@dodam/domain/endpoints/shop/catalog';
import {
  addDealReminder,
  listDealReminders,
  removeDealReminder,
} from '@dodam/domain/endpoints/shop/interests';
import { isBefore, MINUTE } from '@dodam/domain/rules/time';
import type { Deal } from '@dodam/domain/schemas/shop/products';
import { call } from '@/libs/api/client';
import { refresh, setAnswer } from '@/libs/api/queryClient';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { toast } from '@/libs/utils/toast';
import { askForPush } from '../family/usePush';
import { useApiQuery, usePagedQuery } from '../useApi';
import { useClockValue } from '../useClock';
import { useAtInstant } from './useAtInstant';

export type Deals = ReturnType<typeof useDeals>;

/** Deals move from `soon` to `live` and out of it by the server's clock, offline too. */
export function useDeals() {
  const options = { keep: true, refetchInterval: MINUTE };
  const active = usePagedQuery(listActiveDeals, {}, options);
  const upcoming = usePagedQuery(listUpcomingDeals, {}, options);
  const known = [
    ...new Map([...(upcoming.data ?? []), ...(active.data ?? [])].map((d) => [d.id, d])).values(),
  ];

  const edges = known.flatMap(({ startsAt, endsAt }) => [Date.parse(startsAt), Date.parse(endsAt)]);
  const lastEdge = useClockValue((now) => Math.max(0, ...edges.filter((edge) => edge <= now)), 500);
  useAtInstant([active.data?.[0]?.endsAt, upcoming.data?.[0]?.startsAt], () =>
    refresh(listActiveDeals, listUpcomingDeals),
  );

  const unended = known.filter(({ endsAt }) => isBefore(lastEdge, endsAt));
  const by = (edge: 'startsAt' | 'endsAt') => (a: Deal, b: Deal) => a[edge].localeCompare(b[edge]);
  return {
    active,
    upcoming,
    live: unended.filter(({ startsAt }) => !isBefore(lastEdge, startsAt)).sort(by('endsAt')),
    soon: unended.filter(({ startsAt }) => isBefore(lastEdge, startsAt)).sort(by('startsAt')),
  };
}

export type DealReminders = ReturnType<typeof useDealReminders>;

export function useDealReminders() {
  const t = useShopText();
  const { data } = useApiQuery(listDealReminders, {}, { keep: true });
  const has = (id: string) => data?.dealIds.includes(id) ?? false;
  return {
    has,
    async toggle(id: string) {
      const wanted = !has(id);
      setAnswer(
        listDealReminders,
        {},
        await call(wanted ? addDealReminder : removeDealReminder, { params: { id } }),
      );
      if (!wanted) return;
      toast(t.deals.reminded);
      void askForPush();
    },
  };
}
