import {
  getCareCard,
  listAddresses,
  listChildren,
  removeAddress,
  removeChild,
  saveCareCard,
} from '@dodam/domain/endpoints/account/household';
import { suggestedStage } from '@dodam/domain/rules/family/stages';
import type { Child } from '@dodam/domain/schemas/account/children';
import type { Stage } from '@dodam/domain/schemas/account/users';
import { useEffect, useState } from 'react';
import { queryClient } from '@/libs/api/queryClient';
import { today } from '@/libs/stores/clock';
import { savedValue } from '@/libs/stores/saved';
import { useSaveProfile } from '../account/useProfile';
import { useApiMutation, useApiQuery } from '../useApi';
import { useMe } from '../useMe';

export const useCareCard = (id: string) => useApiQuery(getCareCard, { params: { id } }, { keep: true });

export const useSaveCareCard = () => useApiMutation(saveCareCard, { refreshes: [getCareCard, listChildren] });

export const useRemoveAddress = () => useApiMutation(removeAddress, { refreshes: [listAddresses] });

/** Saved pages go too, so that no shelf or list speaks of the child or the pregnancy again. */
export const useRemoveChild = () =>
  useApiMutation(removeChild, {
    refreshes: [listChildren],
    onSuccess(_answer, { params }) {
      void queryClient.resetQueries({
        predicate: ({ queryKey, state }) =>
          queryKey[0] !== listChildren.path && JSON.stringify(state.data ?? '').includes(params.id),
      });
    },
  });

const declinedStage = savedValue<Stage>('declinedStage');

/** The stage that the children's dates suggest, unless the person has said no to it. */
export function useStageSuggestion(children: Child[] = []) {
  const { nickname, stage, neighborhoodId } = useMe();
  const save = useSaveProfile();
  const [declined, setDeclined] = useState<Stage | null>();
  useEffect(() => void declinedStage.read().then(setDeclined), []);

  const next = stage && suggestedStage(stage, children, today());
  if (!next || !neighborhoodId || declined === undefined || declined === next) return undefined;
  return {
    stage: next,
    accept: () => save.mutateAsync({ body: { nickname, stage: next, neighborhoodId } }),
    decline: () => declinedStage.write(next).then(() => setDeclined(next)),
  };
}
