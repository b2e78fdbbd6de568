import { addChild, listChildren, saveChild } from '@dodam/domain/endpoints/account/household';
import type { Input } from '@/libs/api/client';
import { useApiMutation, useApiQuery } from '../useApi';

export type ChildValues = NonNullable<Input<typeof saveChild>['body']>;

export const useChildren = () => useApiQuery(listChildren, { query: { limit: 100 } }, { keep: true });

/** Adds a child, or changes the one with this id. */
export function useSaveChild() {
  const add = useApiMutation(addChild, { refreshes: [listChildren] });
  const save = useApiMutation(saveChild, { refreshes: [listChildren] });
  return (body: ChildValues, id?: string) =>
    id ? save.mutateAsync({ params: { id }, body }) : add.mutateAsync({ body });
}
