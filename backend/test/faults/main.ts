import { parseArgs } from 'node:util';
import { LONG, runFaults, SHORT } from './run';

const number = { type: 'string' } as const;
const { long, ...sizes } = parseArgs({
  options: { long: { type: 'boolean' }, seed: number, purchases: number, bookings: number, faults: number },
}).values;
if (!Object.values(sizes).every((size) => /^[1-9]\d*$/.test(size)))
  throw new Error('Give whole numbers above 0.');
const plan = {
  ...(long ? LONG : SHORT),
  ...Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, Number(size)])),
};

const result = await runFaults(plan, console.log);
console.log({ seed: plan.seed, seconds: Math.round(process.uptime()), ...result });
process.exit(result.problems.length > 0 ? 1 : 0);
