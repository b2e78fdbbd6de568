import { millis, type Instant } from '@dodam/domain/rules/time';
import { useEffect, useEffectEvent } from 'react';
import { useHasPassed } from '../useClock';

// The app's clock may be a second ahead of the server's, which would then answer as before.
const CLOCK_SLACK = 1200;

/** Acts once the earliest of these instants has passed, such as to fetch what a deal's end has changed. */
export function useAtInstant(instants: (Instant | null | undefined)[], act: () => unknown): void {
  const earliest = Math.min(...instants.map((instant) => (instant ? millis(instant) : Infinity)));
  const passed = useHasPassed(Number.isFinite(earliest) ? earliest + CLOCK_SLACK : null);
  const run = useEffectEvent(act);
  useEffect(() => {
    if (passed) void run();
  }, [passed, earliest]);
}
