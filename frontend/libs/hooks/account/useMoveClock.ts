import { moveClock } from '@dodam/domain/endpoints/system';
import { plus } from '@dodam/domain/rules/time';
import { call } from '@/libs/api/client';
import { queryClient } from '@/libs/api/queryClient';
import { serverNow, syncClock } from '@/libs/stores/clock';

/** Demo only. */
export async function advanceClock(duration: number): Promise<void> {
  const { now } = await call(moveClock, { body: { now: plus(serverNow(), duration).toISOString() } });
  syncClock(now);
  await queryClient.invalidateQueries();
}
