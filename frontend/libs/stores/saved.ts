import { database } from '@/libs/device/database';
import { useSession } from './session';

/** A value kept on this device for the signed-in person, such as a draft. Signing out erases it. */
export function savedValue<Value>(name: string) {
  const key = () => `saved.${useSession.getState().user?.id}.${name}`;
  return {
    read: async () => JSON.parse((await database.getItem(key())) ?? 'null') as Value | null,
    async write(value: Value) {
      if (useSession.getState().user) await database.setItem(key(), JSON.stringify(value));
    },
    erase: () => database.removeItem(key()),
  };
}
