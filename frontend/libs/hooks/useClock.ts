import { DAY, millis, SECOND, type Instant } from '@dodam/domain/rules/time';
import { useCallback, useSyncExternalStore } from 'react';
import { serverNow } from '@/libs/stores/clock';
import { useSettings } from '@/libs/stores/settings';
import { useScreenState } from './useScreenState';

/** Redraws only when what `read` makes of the server's time changes. */
export function useClockValue<Value extends number | boolean>(
  read: (now: number) => Value,
  period: number,
): Value {
  const { focused } = useScreenState();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = focused ? setInterval(onChange, period) : undefined;
      const stop = useSettings.subscribe(onChange);
      return () => {
        clearInterval(timer);
        stop();
      };
    },
    [focused, period],
  );
  return useSyncExternalStore(subscribe, () => read(serverNow()));
}

/** The server's time, in steps of `step`. Each step redraws the caller, so keep that small. */
export const useNow = (step = SECOND): number =>
  useClockValue((now) => Math.floor(now / step) * step, Math.min(step, DAY) / 4);

/** Redraws once, when the instant arrives: the end of a deal, the opening of a move. */
export const useHasPassed = (instant: Instant | null | undefined): boolean =>
  useClockValue((now) => instant != null && now >= millis(instant), SECOND / 2);

export const useSecondsUntil = (instant: Instant): number =>
  useClockValue((now) => Math.max(0, Math.ceil((millis(instant) - now) / SECOND)), SECOND / 4);
