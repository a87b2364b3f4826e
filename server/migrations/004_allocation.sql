-- Money that arrives after the back office ended a loan pays nothing off: it is a credit.
-- Its body is quoted, since a parsed one would stop later migrations from altering the two tables.
create function arrived_after_end(payment payments, loan loans) returns boolean
language sql immutable as $$
    select loan.ended_by_lender_at is not null and (
        payment.paid_on > loan.closed_on
        or (payment.gateway_order_id is not null and payment.confirmed_at > loan.ended_by_lender_at))
$$;

-- How much of the stretch from start_at, of the given size, lies between low and high.
create function overlap(start_at bigint, size bigint, low bigint, high bigint) returns bigint
language sql immutable
return greatest(0, least(start_at + size, high) - greatest(start_at, low));

-- The one routine that applies money: oldest instalment first, interest before principal.
-- It recomputes from the whole ledger, so payments, reversals and reschedules need no other path.
-- On a foreclosed loan only instalments due by the closing day take money; the rest is the
-- settlement.
create function settle_loans(loan_ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
begin
    -- Locking in a statement of its own lets the next one see what a rival has just committed.
    perform from loans where id = any (loan_ids) order by id for no key update;

    with money as materialized (
        select l.id, l.status, l.closed_on, l.ended_by_lender_at, l.sanctioned_amount,
            l.disbursed_on, p.*
        from loans l, lateral (
            select coalesce(sum(amount), 0)::bigint as received,
                coalesce(sum(amount) filter (where not arrived_after_end(p, l)), 0)::bigint as in_time
            from payments p where loan_id = l.id and state = 'success'
        ) p
        where l.id = any (loan_ids)
    ), poured as materialized (
        select m.id as loan_id, i.*
        from money m, lateral (
            select seq, due_date, principal, interest, total, paid_amount as was_paid,
                due_date < lag(due_date, 1, m.disbursed_on) over so_far as out_of_order,
                case when m.status = 'foreclosed' and due_date > m.closed_on then 0
                    else overlap((sum(total) over so_far)::bigint - total, total, 0, m.in_time)
                end as paid
            from instalments where loan_id = m.id
            window so_far as (order by seq rows unbounded preceding)
        ) i
    ), repaid as (
        update instalments i set paid_amount = p.paid
        from poured p where p.paid <> p.was_paid and i.loan_id = p.loan_id and i.seq = p.seq
    ), sums as (
        select loan_id, count(*) as instalment_count,
            count(*) filter (where paid = total) as instalments_paid,
            sum(total)::bigint as total, sum(principal)::bigint as principal,
            sum(paid)::bigint as paid, sum(least(paid, interest))::bigint as interest_paid,
            min(seq) filter (where paid < total) as next_seq,
            min(seq) filter (where total > 0) as first_seq,
            max(due_date) as last_due_date,
            min(seq) filter (where out_of_order) as first_out_of_order,
            bit_xor(hashint8extended(principal * 1000003 + interest,
                seq * 1000000::bigint + (due_date - date '1950-01-01'))) as digest
        from poured group by loan_id
    ), judged as (
        select m.*, s.instalment_count, s.instalments_paid, s.total, s.principal, s.paid,
            s.interest_paid, s.next_seq, s.first_seq, s.last_due_date, s.digest, fault,
            -- A schedule that is halfway through being replaced must not open or close the loan.
            case when fault is not null or m.status = 'foreclosed' then m.status
                when s.paid = s.total or m.ended_by_lender_at is not null then 'closed'
                else 'active'
            end as new_status
        from money m left join sums s on s.loan_id = m.id, lateral (
            select case
                when s.loan_id is null then 'it has no instalments'
                when s.principal <> m.sanctioned_amount then format(
                    'its principal sums to %s paise, not the sanctioned %s',
                    s.principal, m.sanctioned_amount)
                when s.first_out_of_order is not null then format(
                    'instalment %s falls due before the previous one or the disbursal',
                    s.first_out_of_order)
                when s.last_due_date > '2200-01-01' then 'a due date is not a real date'
            end as fault
        ) f
    )
    update loans l set
        status = j.new_status,
        closed_on = case when j.new_status = 'active' then null else coalesce(j.closed_on, (
            select min(paid_on) from (
                select paid_on, sum(amount) over (order by paid_on, entry_no) as so_far
                from payments where loan_id = j.id and state = 'success'
            ) running where so_far >= j.total)) end,
        -- Once the ledger itself closes the loan, a reversal can reopen it.
        ended_by_lender_at = case when j.fault is null and j.status = 'closed' and j.paid = j.total
            then null else j.ended_by_lender_at end,
        outstanding = case when j.new_status = 'active' then coalesce(j.total - j.paid, 0) else 0 end,
        principal_outstanding = case when j.new_status = 'active'
            then coalesce(j.principal - (j.paid - j.interest_paid), 0) else 0 end,
        next_seq = case when j.new_status = 'active' then j.next_seq end,
        next_due_date = case when j.new_status = 'active' then shown.due_date end,
        emi_amount = coalesce(shown.total, 0),
        last_due_date = j.last_due_date,
        scheduled_total = case when j.fault is null then j.total else l.scheduled_total end,
        principal_paid = coalesce(j.paid - j.interest_paid, 0),
        interest_paid = coalesce(j.interest_paid, 0),
        settlement_paid = case when j.status = 'foreclosed' then j.in_time - coalesce(j.paid, 0) else 0 end,
        credit = j.received - case when j.status = 'foreclosed' then j.in_time else coalesce(j.paid, 0) end,
        instalment_count = coalesce(j.instalment_count, 0),
        instalments_paid = coalesce(j.instalments_paid, 0),
        schedule_fault = j.fault,
        schedule_digest = case when j.fault is null then j.digest else l.schedule_digest end,
        ledger_version = l.ledger_version + 1
    from judged j
    left join instalments shown on shown.loan_id = j.id and shown.seq = coalesce(j.next_seq, j.first_seq)
    where l.id = j.id;
end $$;
revoke execute on function settle_loans from public;

-- The same pouring, told per payment: what each successful payment paid of each instalment.
create function payment_shares(loan loans)
returns table (payment_id uuid, seq int, due_date date, principal bigint, interest bigint)
language sql stable as $$
    with money as (
        select id, amount, (sum(amount) over (order by paid_on, entry_no))::bigint - amount as start_at
        from payments p
        where loan_id = loan.id and state = 'success' and not arrived_after_end(p, loan)
    ), filled as materialized (
        select seq, due_date, paid_amount, least(paid_amount, interest) as interest_paid,
            (sum(paid_amount) over (order by seq))::bigint - paid_amount as low
        from instalments where loan_id = loan.id and paid_amount > 0
    )
    select m.id, f.seq, f.due_date,
        overlap(m.start_at, m.amount, f.low + f.interest_paid, f.low + f.paid_amount),
        overlap(m.start_at, m.amount, f.low, f.low + f.interest_paid)
    from money m join filled f on m.start_at < f.low + f.paid_amount and f.low < m.start_at + m.amount
$$;
