import { account } from './account';
import { admin } from './admin';
import type { Area } from './area';
import { community } from './community';
import { money } from './money';
import { shop } from './shop';

export const areas: Area[] = [account, money, shop, community, admin];

export const invariants = areas.flatMap((area) => area.invariants ?? []);
