import { account } from './account';
import type { Area } from './area';
import { money } from './money';

export const areas: Area[] = [account, money];

export const invariants = areas.flatMap((area) => area.invariants ?? []);
