import { eq, getTableColumns, inArray } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../core/database/db';
import { addresses } from '../../models/account/household';
import { inbox } from '../../models/account/inbox';
import { reports } from '../../models/account/reports';
import { uploads } from '../../models/account/uploads';
import { blocks, consents } from '../../models/account/users';
import { bookings } from '../../models/care/bookings';
import { savedCaregivers } from '../../models/care/caregivers';
import { earnings, payouts } from '../../models/care/earnings';
import { bookingMessages, careLog, careReviews } from '../../models/care/sessions';
import { comments, postLikes, posts } from '../../models/community/posts';
import { charges, refunds } from '../../models/money/charges';
import { dealReminders, productReviews, restockAlerts, savedProducts } from '../../models/shop/interests';
import { cartItems, orderLines, orders, returns } from '../../models/shop/orders';

/** The rows that are this person's own. Of bookings that they worked, the family's details are left out. */
export async function rowsAbout(db: Db, id: string) {
  const own = (table: PgTable, owner: PgColumn) => db.select().from(table).where(eq(owner, id));
  const idsOf = (table: typeof orders | typeof bookings, owner: PgColumn) =>
    db.select({ id: table.id }).from(table).where(eq(owner, id));
  const { startAt, endAt, status, price, fee } = getTableColumns(bookings);
  return {
    consents: await own(consents, consents.userId),
    addresses: await own(addresses, addresses.userId),
    blocks: await own(blocks, blocks.blockerId),
    notifications: await own(inbox, inbox.userId),
    files: await own(uploads, uploads.ownerId),
    cart: await own(cartItems, cartItems.userId),
    savedProducts: await own(savedProducts, savedProducts.userId),
    restockAlerts: await own(restockAlerts, restockAlerts.userId),
    dealReminders: await own(dealReminders, dealReminders.userId),
    orders: await own(orders, orders.userId),
    orderLines: await own(orderLines, orderLines.userId),
    returns: await db
      .select()
      .from(returns)
      .where(inArray(returns.orderId, idsOf(orders, orders.userId))),
    productReviews: await own(productReviews, productReviews.authorId),
    payments: await own(charges, charges.userId),
    refunds: await own(refunds, refunds.userId),
    savedCaregivers: await own(savedCaregivers, savedCaregivers.userId),
    bookings: await own(bookings, bookings.parentId),
    careLog: await db
      .select()
      .from(careLog)
      .where(inArray(careLog.bookingId, idsOf(bookings, bookings.parentId))),
    messages: await own(bookingMessages, bookingMessages.senderId),
    careReviews: await own(careReviews, careReviews.authorId),
    sessionsWorked: await db
      .select({ id: bookings.id, startAt, endAt, status, price, fee })
      .from(bookings)
      .where(eq(bookings.caregiverId, id)),
    earnings: await own(earnings, earnings.caregiverId),
    payouts: await own(payouts, payouts.caregiverId),
    posts: await own(posts, posts.authorId),
    comments: await own(comments, comments.authorId),
    likes: await own(postLikes, postLikes.userId),
    reports: await own(reports, reports.reporterId),
  };
}
