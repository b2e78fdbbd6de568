import { listPaymentMethods } from '@dodam/domain/endpoints/money/payments';
import { useState } from 'react';
import { useApiQuery } from '../useApi';

export type PaymentChoice = ReturnType<typeof usePaymentChoice>;

/** The state of `PaymentMethodCard`. `method` is the first one until the person picks another. */
export function usePaymentChoice() {
  const query = useApiQuery(listPaymentMethods);
  const [chosen, choose] = useState<string>();
  return { query, method: chosen ?? query.data?.items[0]?.id, choose };
}
