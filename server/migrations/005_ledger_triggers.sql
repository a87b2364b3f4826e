-- These triggers keep the book true when the back office writes with plain SQL.

create function settle_changed_rows() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    perform settle_loans(array(select distinct loan_id from changed));
    return null;
end $$;

create function settle_changed_row() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    if tg_table_name = 'loans' then
        perform settle_loans(array[new.id]);
    else
        perform settle_loans(array[old.loan_id, new.loan_id]);
    end if;
    return null;
end $$;

create trigger settle_inserted after insert on instalments referencing new table as changed
    for each statement execute function settle_changed_rows();
create trigger settle_deleted after delete on instalments referencing old table as changed
    for each statement execute function settle_changed_rows();
create trigger settle_updated after update of loan_id, seq, due_date, principal, interest on instalments
    for each row execute function settle_changed_row();

create trigger settle_inserted after insert on payments referencing new table as changed
    for each statement execute function settle_changed_rows();
create trigger settle_deleted after delete on payments referencing old table as changed
    for each statement execute function settle_changed_rows();
create trigger settle_updated after update of state on payments
    for each row when ((old.state = 'success') <> (new.state = 'success'))
    execute function settle_changed_row();

-- Loans. settle_loans raises ledger_version, so a write that leaves it alone came from outside.

create function note_loan_ending() returns trigger language plpgsql as $$
begin
    if new.status = 'active' then
        if new.closed_on is not null and old.status is not distinct from 'active' then
            raise 'Loan %: closed_on needs status closed or foreclosed', new.account_no;
        end if;
        new.closed_on := null;
        new.ended_by_lender_at := null;
        return new;
    end if;
    new.closed_on := coalesce(new.closed_on, india_day(app_now()));
    if new.closed_on not between new.disbursed_on and india_day(app_now()) then
        raise 'Loan %: closed_on % is not between the disbursal and today', new.account_no, new.closed_on;
    end if;
    if new.status is distinct from old.status then
        new.ended_by_lender_at := app_now();
    end if;
    return new;
end $$;

create trigger note_ending_on_insert before insert on loans
    for each row when (new.status <> 'active' or new.closed_on is not null)
    execute function note_loan_ending();
create trigger note_ending_on_update before update of status, closed_on on loans
    for each row when (new.ledger_version = old.ledger_version) execute function note_loan_ending();
create trigger settle_updated after update of status, closed_on, sanctioned_amount, disbursed_on on loans
    for each row when (new.ledger_version = old.ledger_version) execute function settle_changed_row();

create function record_loan_events() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
    today date := india_day(app_now());
begin
    if new.schedule_digest <> old.schedule_digest then
        update loan_events set amount = amount + new.scheduled_total - old.scheduled_total
        where loan_id = new.id and kind = 'rescheduled' and happened_on = today;
        if not found then
            insert into loan_events (loan_id, kind, happened_on, amount)
            values (new.id, 'rescheduled', today, new.scheduled_total - old.scheduled_total);
        end if;
    end if;
    -- Setting a paid-up loan to active reopens nothing, so only the ledger's own verdict counts.
    if old.status <> 'active' and new.status = 'active'
        and (new.ledger_version > old.ledger_version or new.instalments_paid < new.instalment_count) then
        insert into loan_events (loan_id, kind, happened_on)
        values (new.id, old.status, old.closed_on), (new.id, 'reopened', today);
    end if;
    return null;
end $$;

create trigger record_events after update on loans
    for each row
    when (new.schedule_digest <> old.schedule_digest or (old.status <> 'active' and new.status = 'active'))
    execute function record_loan_events();

-- Checked at commit, so a transaction may book a loan or replace a schedule in several steps.
create function require_whole_schedule() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
    fault text;
begin
    select schedule_fault into fault from loans where id = new.id;
    if fault is not null then
        raise 'Loan % needs a whole schedule: %', new.account_no, fault using
            errcode = 'check_violation',
            hint = 'Write the loan and all its instalments in one transaction.';
    end if;
    return null;
end $$;

create constraint trigger require_whole_schedule after insert or update on loans
    deferrable initially deferred
    for each row when (new.schedule_fault is not null) execute function require_whole_schedule();

-- Payments.

create function admit_back_office_payment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
    known payments;
begin
    new.reference := btrim(new.reference);
    new.mode := nullif(lower(btrim(new.mode)), '');
    if length(new.reference) not between 1 and 64 then
        raise 'A payment''s reference is 1 to 64 characters';
    end if;
    if new.paid_on not between '1950-01-01' and india_day(app_now()) then
        raise 'Payment %: paid_on % is in the future or not a real date', new.reference, new.paid_on;
    end if;
    -- Waits for a gateway callback on the same loan, whose ids this payment may be echoing.
    perform from loans where id = new.loan_id for no key update;
    for known in
        select * from payments where loan_id = new.loan_id and (
            upper(reference) = upper(new.reference)
            or (gateway_order_id is not null and upper(new.reference) in (
                upper(gateway_order_id), upper(gateway_payment_id), receipt_no)))
    loop
        if known.gateway_order_id is not null and known.amount = new.amount then
            return null;
        elsif known.gateway_order_id is not null then
            raise 'Payment % is an app payment of % paise, not %', new.reference, known.amount, new.amount;
        elsif known.state = 'reversed' and new.paid_on <= known.paid_on then
            raise 'Payment % of % was reversed; presented again, it needs a later paid_on',
                new.reference, known.paid_on;
        end if;
    end loop;
    return new;
end $$;

create function guard_payment_change() returns trigger language plpgsql as $$
declare
    label text := coalesce(old.reference, old.gateway_order_id);
begin
    if (new.loan_id, new.amount, new.paid_on, new.reference, new.receipt_no)
        is distinct from (old.loan_id, old.amount, old.paid_on, old.reference, old.receipt_no) then
        raise 'Payment % cannot be edited; reverse it and record a new one', label;
    end if;
    if new.state <> old.state and (old.state, new.state) not in (
        ('created', 'pending'), ('created', 'success'), ('created', 'failed'), ('pending', 'success'),
        ('pending', 'failed'), ('failed', 'success'), ('success', 'reversed')
    ) then
        raise 'Payment % cannot go from % to %', label, old.state, new.state;
    end if;
    return new;
end $$;

create function stamp_payment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    if new.receipt_no is null then
        new.receipt_no := 'RC' || to_char(nextval('receipt_numbers'), 'FM9999990000000');
        new.confirmed_at := app_now();
    end if;
    if new.state = 'reversed' then
        new.reversed_on := coalesce(new.reversed_on, india_day(app_now()));
        if coalesce(btrim(new.reversal_reason), '') = '' then
            raise 'A reversed payment needs a reversal_reason';
        elsif new.reversed_on > india_day(app_now()) then
            raise 'reversed_on % is in the future', new.reversed_on;
        end if;
    end if;
    return new;
end $$;

-- Triggers fire in the order of their names, so a payment is checked before it is stamped.
create trigger admit before insert on payments
    for each row when (new.reference is not null) execute function admit_back_office_payment();
create trigger guard before update on payments for each row execute function guard_payment_change();
create trigger stamp before insert or update on payments
    for each row when (new.state in ('success', 'reversed')) execute function stamp_payment();
