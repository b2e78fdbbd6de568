import { sql } from 'drizzle-orm';
import type { Invariant } from '../audit';
import { isBought } from './orders';

const lines = sql`order_lines join orders on orders.id = order_lines.order_id`;
const isHeldOrBought = sql`(orders.status = 'pending_payment' or ${isBought})`;

const returned = sql`(
  select back."lineId" as line_id, sum(back.qty) as qty, sum(back.qty) filter (where restocked) as restocked
  from returns, jsonb_to_recordset(returns.lines) as back ("lineId" uuid, qty int)
  where status = 'approved' group by 1) returned`;

export const shopInvariants: Invariant[] = [
  {
    broken: 'Stock and orders do not add up to what was supplied of',
    offenders: sql`
      select variants.id from variants left join (
        select variant_id, sum(
          case when orders.restocked then coalesce(returned.qty, 0) else order_lines.qty end - coalesce(returned.restocked, 0)
        ) as units
        from ${lines} left join ${returned} on line_id = order_lines.id
        where orders.status <> 'cancelled' group by variant_id
      ) gone on variant_id = variants.id
      where stock + coalesce(units, 0) <> supplied`,
  },
  {
    broken: 'Someone has more than the limit of the deal',
    offenders: sql`
      select deals.id from ${lines} join deals on deals.id = deal_id where ${isHeldOrBought}
      group by deals.id, orders.user_id having sum(qty) > per_user_limit`,
  },
  {
    broken: 'The count of units sold differs from the orders of the deal',
    offenders: sql`
      select deals.id from deals left join (
        select deal_id, sum(qty) as units from ${lines} where ${isHeldOrBought} group by deal_id
      ) taken on deal_id = deals.id where sold <> coalesce(units, 0)`,
  },
  {
    broken: 'The lines do not add up to the total of the order',
    offenders: sql`
      select orders.id from orders left join order_lines on order_id = orders.id group by orders.id
      having subtotal is distinct from sum(qty::bigint * unit_price) or total <> subtotal + shipping`,
  },
  {
    broken: 'The charge does not match the state or the total of the order',
    offenders: sql`
      select coalesce(orders.id, subject_id) as id from orders full join (
        select * from charges where subject_type = 'order' and status in ('open', 'approved')
      ) charge on subject_id = orders.id
      where charge.status is distinct from (case payment_state when 'paid' then 'approved' when 'processing' then 'open' end)
        or charge.amount <> total
        or (payment_state = 'paid' and orders.status = 'pending_payment')
        or (payment_state = 'processing' and orders.status <> 'pending_payment')
        or (payment_state <> 'paid' and orders.status not in ('pending_payment', 'cancelled'))`,
  },
  {
    broken: 'The refunds do not match the state or the returns of the order',
    offenders: sql`
      select orders.id from orders join charges on subject_id = orders.id and charges.status = 'approved'
      left join (select order_id, sum(amount) as amount from returns group by order_id) back on order_id = orders.id
      where refunded <> case when ${isBought} then coalesce(back.amount, 0) else total end`,
  },
  {
    broken: 'More was returned than was bought on the order',
    offenders: sql`select order_id as id from order_lines join ${returned} on line_id = id where returned.qty > order_lines.qty`,
  },
  {
    broken: 'The rating differs from a recount of the reviews of',
    offenders: sql`
      select products.id from products left join product_reviews on product_id = products.id and not hidden
      group by products.id having rating_count <> count(rating) or rating_sum <> coalesce(sum(rating), 0)`,
  },
];
