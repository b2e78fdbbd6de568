import { addDays, addMonths, koreanDate, type Instant } from '@dodam/domain/rules/time';
import type { Stage } from '@dodam/domain/schemas/account/users';
import type { Actor } from '../core/access';
import type { Context } from '../core/context';
import { newId } from '../core/ids';
import { addressesOf } from '../repository/account/addresses';
import { childrenOf } from '../repository/account/children';
import { ensureUser } from '../repository/account/users';
import { createAddress } from '../services/account/addresses';
import { createChild, editCareCard } from '../services/account/children';
import { changeProfile } from '../services/account/profile';
import { MANGWON_1, OPERATOR_CONTACT } from './starter';

export const PARENT_CONTACT = 'parent@example.com';
export const CAREGIVER_CONTACT = 'caregiver@example.com';

const NEAR_MANGWON = [MANGWON_1, '1144070000', '1144068000', '1144066000', '1144072000'];
const NEIGHBORS: [nickname: string, stage: Stage, childMonths: number][] = [
  ['보리아빠', 'toddler', 20],
  ['달이맘', 'newborn', 4],
  ['콩이네', 'toddler', 13],
  ['두부엄마', 'child', 50],
  ['여름이네', 'toddler', 28],
  ['도토리맘', 'newborn', 8],
  ['별하아빠', 'child', 62],
  ['초코네', 'toddler', 17],
];

export interface SampleFamily extends Actor {
  addressId: string;
  childIds: string[];
}

export interface SamplePeople {
  operator: Actor;
  parent: SampleFamily;
  caregiver: Actor;
  /** Families in and next to Mangwon 1-dong. */
  neighbors: SampleFamily[];
}

/** The context of another moment, so that sample history is made by the real services. */
export const at = (ctx: Context, moment: Instant): Context => ({
  ...ctx,
  clock: { now: () => new Date(moment) },
});

export async function sampleMember(
  ctx: Context,
  contact: string,
  profile: { nickname: string; stage: Stage; neighborhoodId: string },
): Promise<Actor> {
  const user = await ensureUser(ctx.db, { id: newId(), authId: contact, createdAt: ctx.clock.now() });
  const current = user.neighborhoodId
    ? user
    : await changeProfile(ctx, user.id, { ...profile, acceptTerms: true });
  return { ...current, sessionId: newId() };
}

async function withHousehold(
  ctx: Context,
  actor: Actor,
  place: number,
  children: [name: string, months: number][],
): Promise<SampleFamily> {
  const home = {
    recipient: actor.nickname,
    phone: `010-0000-000${place}`,
    line1: '서울 마포구 예시로 12',
    line2: `${place}02호`,
    postcode: '04000',
  };
  const address = (await addressesOf(ctx.db, actor.id))[0] ?? (await createAddress(ctx, actor, home));
  const childIds = (await childrenOf(ctx.db, actor.id)).map(({ id }) => id);
  for (const [name, months] of children.slice(childIds.length)) {
    const birthDate = addDays(addMonths(koreanDate(ctx.clock.now()), -months), -5);
    childIds.push((await createChild(ctx, actor, { name, birthDate })).id);
  }
  return { ...actor, addressId: address.id, childIds };
}

export async function samplePeople(ctx: Context): Promise<SamplePeople> {
  const local = (contact: string, nickname: string, stage: Stage, neighborhoodId = MANGWON_1) =>
    sampleMember(ctx, contact, { nickname, stage, neighborhoodId });

  const parent = await withHousehold(ctx, await local(PARENT_CONTACT, '하루맘', 'toddler'), 1, [
    ['하루', 14],
    ['봄', 50],
  ]);
  for (const id of parent.childIds.slice(0, 1)) {
    await editCareCard(ctx, parent, id, {
      allergens: ['egg'],
      allergyNotes: '달걀이 든 과자도 안 돼요.',
      medicine: '',
      routine: '18:30 저녁, 20:00 취침',
      comfort: '곰 인형과 그림책',
      emergencyContact: { name: '하루 아빠', phone: '010-0000-0000' },
      acceptHealthNotes: true,
    });
  }
  const neighbors: SampleFamily[] = [];
  for (const [index, [nickname, stage, months]] of NEIGHBORS.entries()) {
    const actor = await local(
      `neighbor${index + 1}@example.com`,
      nickname,
      stage,
      NEAR_MANGWON[index % NEAR_MANGWON.length],
    );
    neighbors.push(
      await withHousehold(ctx, actor, index + 2, [[nickname.replace(/(아빠|엄마|맘|네)$/, ''), months]]),
    );
  }
  return {
    operator: await local(OPERATOR_CONTACT, 'Dodam', 'child'),
    parent,
    caregiver: await local(CAREGIVER_CONTACT, '햇살', 'child', '1144066000'),
    neighbors,
  };
}
