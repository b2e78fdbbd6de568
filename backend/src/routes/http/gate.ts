import { unavailable } from '@dodam/domain/refusals/common';

/** Counts work in hand, and refuses more than it can hold rather than queue it. */
export function createGate(capacity: number) {
  let load = 0;
  let onIdle: (() => void) | undefined;
  return {
    async pass<Result>(work: () => Promise<Result>, weight = 1): Promise<Result> {
      if (load + weight > capacity) throw unavailable();
      load += weight;
      try {
        return await work();
      } finally {
        if ((load -= weight) === 0) onIdle?.();
      }
    },
    /** Also waits for calls whose caller has hung up. */
    idle: () => new Promise<void>((resolve) => (load === 0 ? resolve() : (onIdle = resolve))),
  };
}

export type Gate = ReturnType<typeof createGate>;
