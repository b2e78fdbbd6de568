import { account } from './account';
import type { Area } from './area';
import { money } from './money';
import { shop } from './shop';

export const areas: Area[] = [account, money, shop];

export const invariants = areas.flatMap((area) => area.invariants ?? []);
