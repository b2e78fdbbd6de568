import { requestCode, signOut, verifyCode } from '@dodam/domain/endpoints/account/auth';
import { getServiceInfo } from '@dodam/domain/endpoints/system';
import { SECOND } from '@dodam/domain/rules/time';
import { call } from '@/libs/api/client';
import { keepCache } from '@/libs/api/queryClient';
import { resetAddress } from '@/libs/device/links';
import { endSession, keepSignIn } from '@/libs/stores/session';
import { within } from '@/libs/utils/pause';
import { useApiQuery } from '../useApi';

/** The demo's sample accounts and abilities; nothing in production. */
export const useDemo = () => useApiQuery(getServiceInfo).data?.demo;

export const sendCode = (contact: string) => call(requestCode, { body: { contact } });

export async function signInWithCode(contact: string, code: string): Promise<void> {
  await keepSignIn(await call(verifyCode, { body: { contact, code } }));
  await keepCache();
}

/** Erases the person from this device, as after deleting the account. */
export async function forgetMe(): Promise<void> {
  await endSession();
  resetAddress();
}

/** Works offline too: the server is told if it can be reached soon. */
export async function signMeOut(): Promise<void> {
  await within(3 * SECOND, call(signOut)).catch(() => undefined);
  await forgetMe();
}
