import { isUnborn } from '@dodam/domain/rules/account/children';
import { useState } from 'react';
import { useChildren, useSaveChild, type ChildValues } from '../account/useChildren';
import { toggled } from '@/libs/utils/toggled';

export type ChildChoice = ReturnType<typeof useChildChoice>;

/** Who needs care. An only child is chosen from the start; among several, the parent says which. */
export function useChildChoice(initialIds?: string[]) {
  const query = useChildren();
  const save = useSaveChild();
  const [picked, setPicked] = useState(initialIds);
  const all = query.data?.items.filter((child) => !isUnborn(child)) ?? [];
  const chosen = all.filter(({ id }) => picked?.includes(id) ?? all.length === 1);
  const ids = chosen.map(({ id }) => id);
  return {
    query,
    all,
    chosen,
    ids,
    toggle: (id: string) => setPicked(toggled(ids, id)),
    add: async (values: ChildValues) => setPicked([...ids, (await save(values)).id]),
  };
}
