import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, koreanDate, koreanInstant } from '@dodam/domain/rules/time';
import { assembleCast } from './cast';
import { diceFor } from './dice';
import { mishapsOf } from './mishaps';
import { reckon } from './reckoning';
import { trafficOf } from './traffic';
import { startWorld, type World } from './world';

export interface Plan {
  seed: number;
  purchases: number;
  bookings: number;
  faults: number;
}

export const SHORT: Plan = { seed: 1, purchases: 200, bookings: 24, faults: 6 };
export const LONG: Plan = { seed: 1, purchases: 10_000, bookings: 1000, faults: 50 };

const SHOPPERS_AT_ONCE = 16;
const BUYERS_EACH = 4;

async function live(world: World, plan: Plan, report: (line: string) => void) {
  const days = Math.min(20, Math.max(3, Math.ceil(plan.bookings / 50)));
  const caregivers = Math.ceil(plan.bookings / days);
  const cast = await assembleCast(world, { ...plan, buyers: SHOPPERS_AT_ONCE * BUYERS_EACH, caregivers });
  const { acknowledged, purchase, book } = trafficOf(world, cast);
  const mishaps = Object.entries(mishapsOf(world, diceFor(plan.seed, 'mishaps')));
  const faults: Record<string, number> = {};
  let [purchases, struck] = [0, 0];

  for (let day = 1; day <= days; day++) {
    const noon = koreanInstant(koreanDate(new Date(world.now() + DAY)), '12:00').getTime();
    await world.moveClock(noon - 5 * HOUR);

    // Each kind in turn. Shopping goes on until the day's last fault is over, so that none strikes an idle system.
    let striking = true;
    async function strike() {
      for (; struck < (plan.faults * day) / days; struck++) {
        await sleep(300);
        const [name, happen] = mishaps[(struck + plan.seed) % mishaps.length];
        await happen();
        faults[name] = (faults[name] ?? 0) + 1;
      }
      striking = false;
    }
    async function shop(_: unknown, shopper: number) {
      const dice = diceFor(plan.seed, `day ${day} shopper ${shopper}`);
      const buyers = cast.buyers.slice(shopper * BUYERS_EACH, (shopper + 1) * BUYERS_EACH);
      while (striking || purchases < (plan.purchases * day) / days)
        if (await purchase(dice.pick(buyers), dice)) purchases++;
    }
    async function care(_: unknown, place: number) {
      const dice = diceFor(plan.seed, `day ${day} caregiver ${place}`);
      await sleep(dice.below((2000 * plan.faults) / days));
      return book(place, noon, dice);
    }
    const [sessions] = await Promise.all([
      Promise.all(cast.caregivers.map(care)),
      strike(),
      ...Array.from({ length: SHOPPERS_AT_ONCE }, shop),
    ]);

    await world.moveClock(noon);
    world.replyLoss = 0.1;
    await Promise.all(sessions.map((hold) => hold()));
    world.replyLoss = 0;
    report(
      `Day ${day} of ${days}: ${purchases} purchases, ${acknowledged.bookings.size} bookings, ${struck} faults, ${world.problems.length} problems`,
    );
  }
  const books = await reckon(world, cast, acknowledged);
  return {
    purchases,
    bookings: acknowledged.bookings.size,
    faults,
    ...world.counts,
    ...books,
    problems: world.problems,
  };
}

export async function runFaults(plan: Plan, report: (line: string) => void = () => undefined) {
  const world = await startWorld(plan.seed);
  return live(world, plan, report).finally(world.close);
}
