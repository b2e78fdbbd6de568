import { koreanDate, millis, SECOND } from '@dodam/domain/rules/time';
import { useSettings } from './settings';

/** The server's time in milliseconds. The phone's own clock may be wrong, so nothing else reads it. */
export const serverNow = (): number => Date.now() + useSettings.getState().clockOffset;

/** Today's date in Korea. */
export const today = (): string => koreanDate(serverNow());

export function syncClock(serverTime: string): void {
  const clockOffset = millis(serverTime) - Date.now();
  // Smaller differences are the network's delay, and would make countdowns stutter.
  if (Math.abs(clockOffset - useSettings.getState().clockOffset) > SECOND)
    useSettings.setState({ clockOffset });
}
