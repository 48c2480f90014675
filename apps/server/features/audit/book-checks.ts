// Each query gives one `problem` for every row that is wrong. The rules are stated again here, on purpose: an auditor
// that borrowed them from the code that posts would share its mistakes.

const unbalancedPostings = `
select format('Posting %s is off by %s cents', id, total) as problem
from (
  select id, card_holds + cash + escrow + refunds_due + earnings_pending + earnings_available + payouts_due
    + revenue + losses as total
  from postings
) as p where total <> 0`;

const wrongWallets = `
select format('The wallet of %s shows %s pending and %s available; the journal has %s and %s', user_id,
  coalesce(pending_cents, 0), coalesce(available_cents, 0), coalesce(pending, 0), coalesce(available, 0)) as problem
from wallets
full join (
  select user_id, -sum(earnings_pending) as pending, -sum(earnings_available) as available from postings group by 1
) as journal using (user_id)
where coalesce(pending_cents, 0) <> coalesce(pending, 0) or coalesce(available_cents, 0) <> coalesce(available, 0)
  or pending < 0 or available < 0`;

const wrongPayouts = `
select format('Payout %s is %s, which its postings do not bear out', id, coalesce(e.status, 'missing')) as problem
from (select * from ledger_entries where type = 'payout') as e
full join (
  select payout_id as id, sum(earnings_available) as taken, -sum(payouts_due) as owed, -sum(cash) as sent,
    min(user_id::text) as first_user, max(user_id::text) as last_user
  from postings where payout_id is not null group by 1
) as j using (id)
left join payouts as intent using (id)
where (taken, owed, sent, first_user, last_user, intent.due_at is not null) is distinct from (
  case when status = 'failed' then 0 else e.amount_cents end,
  case when status = 'pending' then e.amount_cents else 0 end,
  case when status = 'paid' then e.amount_cents else 0 end,
  e.user_id::text, e.user_id::text, status = 'pending')`;

const wrongForfeits = `
select format('%s gave up %s cents, with no failed payout before it', user_id, earnings_available) as problem
from postings as f
where kind = 'forfeit' and not exists (
  select from postings as p
  where p.kind = 'payout_failed' and p.user_id = f.user_id and p.id < f.id
    and -p.earnings_available >= f.earnings_available)`;

/** What each Delivery's state says its refund and pay must be. Both are null until it has ended. */
const owed = `
select d.id, d.state, d.shipper_id, d.traveler_id, d.fee_cents as fee,
  case ending when 'ruling' then k.refund_cents when 'delivered' then 0
    when 'late cancel' then d.fee_cents - 300 when 'free' then d.fee_cents end as refund,
  case ending when 'ruling' then k.traveler_pay_cents when 'delivered' then d.fee_cents * 80 / 100
    when 'late cancel' then 240 when 'free' then 0 end as pay
from deliveries as d
left join disputes as k on k.delivery_id = d.id
left join (select distinct delivery_id from delivery_events where state = 'cancelled' and actor = 'shipper')
  as by_shipper on by_shipper.delivery_id = d.id
cross join lateral (select case
  when k.resolved_at is not null then 'ruling'
  when d.state = 'delivered' or d.state = 'disputed' and d.delivered_at is not null then 'delivered'
  when d.state = 'cancelled' and d.traveler_id is not null and by_shipper.delivery_id is not null then 'late cancel'
  when d.state in ('cancelled', 'expired') then 'free' end as ending) as e`;

const posted = `
select delivery_id as id, sum(card_holds) as holds, sum(cash) as cash, -sum(escrow) as escrow, sum(losses) as losses,
  -sum(revenue) as revenue, -sum(earnings_pending) as pending, -sum(earnings_available) as available,
  array_agg(distinct user_id) filter (where earnings_pending <> 0 or earnings_available <> 0) as earners,
  max(posted_at) filter (where kind = 'release') - max(posted_at) filter (where kind = 'earning') as held_for
from postings where delivery_id is not null group by 1`;

const shown = `
select delivery_id as id,
  array_agg(concat_ws(' ', type, user_id, amount_cents, status, case when frozen then 'frozen' end) order by type)
    filter (where type <> 'earning' or status <> 'failed') as entries
from ledger_entries where delivery_id is not null group by 1`;

const expectedEntries = `
array_remove(array[
  concat_ws(' ', 'charge', o.shipper_id, fee,
    case when written_off then 'failed' when p.state = 'held' then 'pending' else 'paid' end),
  case when pay > 0 then concat_ws(' ', 'earning', o.traveler_id, pay,
    case when available > 0 then 'available' else 'pending' end, case when o.state = 'disputed' then 'frozen' end) end,
  case when refund > 0 then concat_ws(' ', 'refund', o.shipper_id, refund,
    case when written_off then 'failed' when refunded or p.state = 'released' then 'paid' else 'pending' end) end
], null)`;

const wrongDeliveries = `
select format('Delivery %s (%s): %s', id, state, fault) as problem
from (
  select o.id, o.state, case
    when o.state = 'draft' then
      case when p.id is not null or j.id is not null or s.id is not null then 'a draft has money' end
    when p.id is null or j.id is null then 'it was never paid for'
    when (p.fee_cents, p.refund_cents, p.frozen) is distinct from (fee, refund, o.state = 'disputed')
      then 'its payment is not set to what its state calls for'
    when escrow <> case when refund is null then fee else 0 end then format('%s cents are in escrow', escrow)
    when pending + available <> coalesce(pay, 0) or pending <> 0 and available <> 0
      then format('the Traveler has %s cents pending and %s available, of %s', pending, available, coalesce(pay, 0))
    when earners <> array[o.traveler_id] then 'someone else was paid'
    when held_for < interval '24 hours' or available <> 0 and o.state = 'disputed' then 'the earning was released early'
    when revenue <> coalesce(fee - refund - pay, 0) then format('the platform kept %s cents', revenue)
    when holds <> case when p.state = 'held' and not written_off then fee else 0 end
      then format('%s cents are on hold', holds)
    when cash <> case when p.state <> 'captured' then 0 when refunded then fee - refund else fee end
      then format('%s cents were collected', cash)
    when losses <> case when written_off then fee - refund else 0 end then format('%s cents were written off', losses)
    when p.state = 'released' and not written_off and refund is distinct from fee then 'the hold was let go unpaid'
    when entries is distinct from ${expectedEntries} then 'the wallet entries differ from the journal'
  end as fault
  from (${owed}) as o
  left join payments as p on p.delivery_id = o.id and p.in_use
  left join (${posted}) as j on j.id = o.id
  left join (${shown}) as s on s.id = o.id
) as checked where fault is not null`;

const forgottenPayments = `
select format('Payment %s of Delivery %s is unfinished, and nothing will take it up', id, delivery_id) as problem
from payments
where due_at is null and not stuck
  and (state in ('authorizing', 'held') or state = 'captured' and refund_cents > 0 and not refunded)`;

export const bookChecks: Record<string, string> = {
  "Every posting sums to zero": unbalancedPostings,
  "Wallets agree with the journal": wrongWallets,
  "Payouts agree with the journal": `${wrongPayouts} union all ${wrongForfeits}`,
  "Every Delivery's money fits its state": wrongDeliveries,
  "No payment is forgotten": forgottenPayments,
};
