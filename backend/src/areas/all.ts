import { account } from './account';
import { admin } from './admin';
import type { Area } from './area';
import { care } from './care';
import { community } from './community';
import { family } from './family';
import { money } from './money';
import { shop } from './shop';

export const areas: Area[] = [account, money, shop, care, community, family, admin];

export const invariants = areas.flatMap((area) => area.invariants ?? []);
