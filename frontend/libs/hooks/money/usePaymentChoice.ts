import { listPaymentMethods, openPaymentMethodPage } from '@dodam/domain/endpoints/money/payments';
import { SECOND } from '@dodam/domain/rules/time';
import { useState } from 'react';
import { useDemo } from '../account/useSignIn';
import { useApiMutation, useApiQuery } from '../useApi';

export type PaymentChoice = ReturnType<typeof usePaymentChoice>;

/** The state of `PaymentMethodCard`. `method` is the first one until the person picks or adds another. */
export function usePaymentChoice(initial?: string | null) {
  const [chosen, choose] = useState(initial);
  const [adding, setAdding] = useState<{ url: string; known: string[] }>();
  // The processor's page tells the app nothing, so a new card is noticed in the list.
  const query = useApiQuery(listPaymentMethods, {}, { refetchInterval: adding && 2 * SECOND });
  const openPage = useApiMutation(openPaymentMethodPage);
  const demo = useDemo();
  const ids = query.data?.items.map(({ id }) => id) ?? [];

  const added = adding && ids.find((id) => !adding.known.includes(id));
  if (added) {
    choose(added);
    setAdding(undefined);
  }

  async function add() {
    const { url } = await openPage.mutateAsync({});
    if (url) setAdding({ url, known: ids });
  }

  function stopAdding() {
    setAdding(undefined);
    void query.refetch();
  }

  return {
    query,
    method: chosen && ids.includes(chosen) ? chosen : ids[0],
    choose,
    /** The demo's cards are fixed. */
    add: demo === null && query.data ? add : undefined,
    pageUrl: adding?.url,
    stopAdding,
  };
}
