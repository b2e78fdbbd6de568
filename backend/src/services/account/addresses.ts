import { tooManyAddresses } from '@dodam/domain/refusals/account';
import { found } from '@dodam/domain/refusals/common';
import type { addressInput, AddressSnapshot } from '@dodam/domain/schemas/account/addresses';
import type { PageQuery } from '@dodam/domain/schemas/common';
import type { z } from 'zod';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { newId } from '../../core/ids';
import type { AddressRow } from '../../models/account/household';
import {
  addressesOf,
  changeAddress,
  deleteAddress,
  findOwnAddress,
  insertAddress,
  pageAddresses,
} from '../../repository/account/addresses';
import { lockUser } from '../../repository/account/users';

const MAX_ADDRESSES = 20;

type AddressInput = z.output<typeof addressInput>;

export const myAddresses = (ctx: Context, actor: Actor, query: PageQuery) =>
  pageAddresses(ctx.db, actor.id, query);

/** The copy that an order or a booking keeps. */
export async function snapshotAddress(ctx: Context, actor: Actor, id: string): Promise<AddressSnapshot> {
  const { recipient, phone, line1, line2, postcode } = found(await findOwnAddress(ctx.db, actor.id, id));
  return { recipient, phone, line1, line2, postcode };
}

// Whoever has addresses has exactly one default, so each change looks at them all, one change at a time.
const withAddresses = <Result>(ctx: Context, actor: Actor, work: (saved: AddressRow[]) => Promise<Result>) =>
  ctx.db.transaction(async () => {
    await lockUser(ctx.db, actor.id);
    return work(await addressesOf(ctx.db, actor.id));
  });

const clearDefault = (saved: AddressRow[]) =>
  saved.filter((row) => row.isDefault).map((row) => changeAddress(row.id, { isDefault: false }));

export const createAddress = (ctx: Context, actor: Actor, input: AddressInput) =>
  withAddresses(ctx, actor, async (saved) => {
    if (saved.length >= MAX_ADDRESSES) throw tooManyAddresses(MAX_ADDRESSES);
    const isDefault = saved.length === 0 || input.isDefault === true;
    const address = { ...input, id: newId(), userId: actor.id, isDefault, createdAt: ctx.clock.now() };
    await ctx.db.commit(isDefault && clearDefault(saved), insertAddress(address));
    return address;
  });

export const editAddress = (ctx: Context, actor: Actor, id: string, input: AddressInput) =>
  withAddresses(ctx, actor, async (saved) => {
    const before = found(saved.find((row) => row.id === id));
    const changes = { ...input, isDefault: before.isDefault || input.isDefault === true };
    await ctx.db.commit(
      changes.isDefault && !before.isDefault && clearDefault(saved),
      changeAddress(id, changes),
    );
    return { ...before, ...changes };
  });

export const forgetAddress = (ctx: Context, actor: Actor, id: string) =>
  withAddresses(ctx, actor, async (saved) => {
    const { isDefault } = found(saved.find((row) => row.id === id));
    const next = saved.findLast((row) => row.id !== id);
    await ctx.db.commit(
      deleteAddress(ctx.db, id),
      isDefault && next && changeAddress(next.id, { isDefault }),
    );
  });
