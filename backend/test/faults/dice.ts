import { createHash } from 'node:crypto';

/** Each name has a stream of its own, so one actor's choices do not depend on another's timing. */
export function diceFor(seed: number, name: string) {
  let throws = 0;
  const next = () =>
    createHash('sha256').update(`${seed} ${name} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    chance: (odds: number) => next() < odds,
    below: (limit: number) => Math.floor(next() * limit),
    pick: <Item>(items: Item[]): Item => items[Math.floor(next() * items.length)],
  };
}

export type Dice = ReturnType<typeof diceFor>;
