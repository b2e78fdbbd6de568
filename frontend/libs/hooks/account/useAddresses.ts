import { addAddress, listAddresses, saveAddress } from '@dodam/domain/endpoints/account/household';
import { useState } from 'react';
import type { Input } from '@/libs/api/client';
import { useApiMutation, useApiQuery } from '../useApi';

export type AddressValues = Input<typeof addAddress>['body'];

export const useAddresses = () => useApiQuery(listAddresses, { query: { limit: 100 } }, { keep: true });

/** Adds an address, or changes the one with this id. */
export function useSaveAddress() {
  const add = useApiMutation(addAddress, { refreshes: [listAddresses] });
  const save = useApiMutation(saveAddress, { refreshes: [listAddresses] });
  return (body: AddressValues, id?: string) =>
    id ? save.mutateAsync({ params: { id }, body }) : add.mutateAsync({ body });
}

export type AddressChoice = ReturnType<typeof useAddressChoice>;

/** The state of `AddressChooser`. `address` is the default one until the person picks or adds another. */
export function useAddressChoice(initialId?: string) {
  const query = useAddresses();
  const save = useSaveAddress();
  const [chosen, choose] = useState(initialId);
  const all = query.data?.items ?? [];
  return {
    query,
    address: chosen
      ? all.find(({ id }) => id === chosen)
      : (all.find(({ isDefault }) => isDefault) ?? all[0]),
    choose,
    add: async (values: AddressValues) => choose((await save(values)).id),
  };
}
