import { searchCaregivers } from '@dodam/domain/endpoints/care/caregivers';
import { MAX_ASKED_AT_ONCE } from '@dodam/domain/rules/care/matching';
import type { CaregiverSort } from '@dodam/domain/rules/care/search';
import type { Booking } from '@dodam/domain/schemas/care/bookings';
import { useState } from 'react';
import { careTimeOf, spanOfTime, type CareTime, type CareWish } from '@/libs/utils/careTime';
import { useApiQuery, usePagedQuery } from '../useApi';
import { toggled } from '@/libs/utils/toggled';
import { useChildChoice } from './useChildChoice';

export interface CareFilters {
  certified?: 'true';
  saved?: 'true';
  maxRate?: number;
}

export type CareSearch = ReturnType<typeof useCareSearch>;

/** A search and its results. With `instead`, it looks for someone else to take that booking. */
export function useCareSearch(instead?: Booking) {
  const children = useChildChoice(instead?.childIds);
  const [time, setTime] = useState<CareTime | undefined>(instead && careTimeOf(instead));
  const [sort, setSort] = useState<CaregiverSort>('best');
  const [filters, setFilters] = useState<CareFilters>({});
  /** Undefined unless the parent is choosing several to ask. */
  const [picked, setPicked] = useState<string[]>();

  const span = time && spanOfTime(time);
  const wanted = span && { ...span, childIds: children.ids.join() || undefined };
  const options = { keep: !span };
  const list = usePagedQuery(searchCaregivers, { query: { ...wanted, ...filters, sort } }, options);
  // The count and the nearest times are the same on every page and in every order.
  const overview = useApiQuery(searchCaregivers, { query: { ...wanted, ...filters, limit: 1 } }, options);
  const leftOut = instead?.caregiverId;
  const wish: CareWish = { ...wanted, ...(instead && { like: instead.id }) };

  return {
    children,
    time,
    span,
    sort,
    filters,
    list: { ...list, data: list.data?.filter(({ userId }) => userId !== leftOut) },
    total:
      overview.data &&
      overview.data.total - Number(list.data?.some(({ userId }) => userId === leftOut) ?? false),
    overview,
    wish,
    picked,
    setSort,
    setTime(next: CareTime | undefined) {
      setTime(next);
      setPicked(undefined);
    },
    setFilters(next: CareFilters) {
      setFilters(next);
      setPicked(picked && []);
    },
    togglePicking: () => setPicked(picked ? undefined : []),
    togglePicked: (id: string) => setPicked((ids = []) => toggled(ids, id).slice(0, MAX_ASKED_AT_ONCE)),
  };
}
