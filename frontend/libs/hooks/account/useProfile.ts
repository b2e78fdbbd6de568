import { getMe, saveProfile } from '@dodam/domain/endpoints/account/profile';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/libs/api/client';
import { keyOf, queryClient } from '@/libs/api/queryClient';
import { keepUser } from '@/libs/stores/session';
import { useApiMutation } from '../useApi';
import { useScreenState } from '../useScreenState';

/** Keeps `useMe` current: at launch, on reconnecting, and after `refresh(getMe)`. */
export function useFreshMe(): void {
  useQuery({
    queryKey: keyOf(getMe),
    subscribed: useScreenState().focused,
    async queryFn({ signal }) {
      const user = await call(getMe);
      if (!signal.aborted) await keepUser(user);
      return user;
    },
  });
}

export const useSaveProfile = () =>
  useApiMutation(saveProfile, {
    async onSuccess(user) {
      await keepUser(user);
      // The neighborhood and the stage shape most lists.
      void queryClient.invalidateQueries();
    },
  });
