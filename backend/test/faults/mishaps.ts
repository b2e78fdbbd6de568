import { setTimeout as sleep } from 'node:timers/promises';
import type { Mischief } from '../production/support/bridge';
import type { Dice } from './dice';
import type { World } from './world';

const LASTS = 1500;
/** Longer than the API waits. */
const LATE = 2500;

export function mishapsOf(world: World, dice: Dice): Record<string, () => Promise<void>> {
  const processor = (mischief: Mischief) => async () => {
    world.bridge.mischief = (operation, act, request) =>
      dice.chance(operation === 'methods' ? 0.1 : 0.7) ? mischief(operation, act, request) : act();
    await sleep(LASTS);
    world.bridge.mischief = undefined;
  };

  return {
    'API killed': () => world.killApi(dice.below(2)),
    async 'PostgreSQL restarted'() {
      world.postgres.halt(dice.pick(['immediate', 'immediate', 'fast']));
      await sleep(500);
      world.postgres.start();
    },
    async 'replies lost'() {
      world.replyLoss = 0.4;
      await sleep(LASTS);
      world.replyLoss = 0;
    },
    'processor stalls': processor(async (_operation, act) => {
      if (dice.chance(0.5)) act();
      await sleep(LATE);
      return 'drop';
    }),
    'processor fails': processor((operation, act, { key }) => {
      if (['refund', 'pay-out'].includes(operation) && dice.chance(0.5)) return world.bridge.decline(key);
      if (dice.chance(0.5)) act();
      return 'fail';
    }),
    'processor answers late': processor(async (_operation, act) => {
      await sleep(LATE);
      return act();
    }),
  };
}
