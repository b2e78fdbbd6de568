import type { Processor } from '../../src/libs/payments/port';

type Step = Exclude<keyof Processor, 'methods' | 'methodPage'>;

/** Stands in for one call. `real` makes the test processor act. */
export type Script = (real: () => Promise<any>, request: any) => Promise<any>;

export const decline: Script = async () => ({ status: 'declined' });

/** The request never arrives. */
export const fail: Script = async () => {
  throw new Error('The processor is down');
};

/** The money moves, and the answer is lost. */
export const loseReply: Script = async (real) => {
  await real();
  throw new Error('The reply was lost');
};

/** Runs a rival action while the call is on its way, which makes a race repeatable. */
export const meanwhile =
  (rival: () => Promise<unknown>): Script =>
  async (real) => {
    await rival();
    return real();
  };

export function scriptable(real: Processor) {
  const queues: Record<string, Script[]> = { charge: [], lookUp: [], void: [], refund: [], payOut: [] };
  const steps = Object.keys(queues).map((step) => [
    step,
    (request) => (queues[step].shift() ?? ((act) => act()))(() => real[step](request), request),
  ]);
  return {
    ...real,
    ...Object.fromEntries(steps),
    /** Scripts the next calls of one kind, in order. */
    next: (step: Step, ...scripts: Script[]) => queues[step].push(...scripts),
    clearScripts: () => Object.values(queues).forEach((queue) => queue.splice(0)),
  } as Processor & { next(step: Step, ...scripts: Script[]): void; clearScripts(): void };
}
