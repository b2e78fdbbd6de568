import { expect, test } from 'vitest';
import { runFaults, SHORT } from './run';

test(
  'nothing is lost while processes die, the database restarts and the processor misbehaves',
  { timeout: 900_000 },
  async () => {
    const result = await runFaults(SHORT);
    expect(result.problems).toEqual([]);
    expect(Object.keys(result.faults)).toHaveLength(6);
    expect(result.ledger).toBe(result.processor);
    expect(Math.min(result.retries, result.refunds, result.payouts)).toBeGreaterThan(0);
  },
);
