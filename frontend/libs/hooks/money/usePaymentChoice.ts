import { listPaymentMethods } from '@dodam/domain/endpoints/money/payments';
import { useState } from 'react';
import { useApiQuery } from '../useApi';

export type PaymentChoice = ReturnType<typeof usePaymentChoice>;

/** The state of `PaymentMethodCard`. `method` is the first one until the person picks another. */
export function usePaymentChoice(initial?: string | null) {
  const query = useApiQuery(listPaymentMethods);
  const [chosen, choose] = useState(initial);
  const all = query.data?.items ?? [];
  return { query, method: (all.find(({ id }) => id === chosen) ?? all[0])?.id, choose };
}
