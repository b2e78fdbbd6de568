import { getEarnings, getPayout, listEarnings, listPayouts } from '@dodam/domain/endpoints/care/earnings';
import { useApiQuery, usePagedQuery } from '../../useApi';

export const useEarnings = () => useApiQuery(getEarnings, {}, { keep: true });
export const useEarningLines = () => usePagedQuery(listEarnings);
export const usePayouts = () => usePagedQuery(listPayouts);
export const usePayout = (id: string) => useApiQuery(getPayout, { params: { id } });
