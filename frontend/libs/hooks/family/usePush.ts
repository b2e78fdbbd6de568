import { registerDevice } from '@dodam/domain/endpoints/account/inbox';
import { useQuery } from '@tanstack/react-query';
import { call } from '@/libs/api/client';
import { queryClient } from '@/libs/api/queryClient';
import { pushPermission, pushToken } from '@/libs/device/notifications';

const queryKey = ['push'];

/** Without permission or a token nothing is lost, since the inbox has every notice. */
async function register(ask: boolean) {
  const permission = await pushPermission(ask);
  const body = permission === 'granted' && (await pushToken().catch(() => undefined));
  if (body) await call(registerDevice, { body });
  return permission;
}

/** Keeps this phone's token registered, also after a change of language or a visit to the system's settings. */
export const usePushPermission = () => useQuery({ queryKey, queryFn: () => register(false) }).data;

export async function askForPush(): Promise<void> {
  queryClient.setQueryData(queryKey, await register(true).catch(() => undefined));
}
