-- 'overdue' is not stored: it follows from the date whenever a loan is read.
create table loans (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers,
    account_no text not null constraint "an account number belongs to one loan" unique
        constraint "an account number is 1 to 40 characters, unpadded"
        check (account_no = btrim(account_no) and length(account_no) between 1 and 40),
    product product not null,
    sanctioned_amount bigint not null
        constraint "sanctioned_amount is 1 paisa to 1,000 crore rupees"
        check (sanctioned_amount between 1 and 1000000000000),
    rate_pct numeric(7, 4) not null constraint "rate_pct is 0 to 60" check (rate_pct between 0 and 60),
    tenure_months int not null
        constraint "tenure_months is 1 to 360" check (tenure_months between 1 and 360),
    disbursed_on date not null constraint "disbursed_on is a real date"
        check (disbursed_on between '1950-01-01' and '2200-01-01'),
    asset_ref text,
    status text not null default 'active'
        constraint "status is active, closed or foreclosed (overdue is derived)"
        check (status in ('active', 'closed', 'foreclosed')),
    closed_on date,
    -- When the back office ended the loan. Null while the ledger alone decides the status.
    ended_by_lender_at timestamptz,

    -- What the import last took from the lender's files. It acts on a difference from these, so a
    -- rerun of an old file undoes nothing that was done since by other means.
    imported_status text not null default 'active',
    imported_closed_on date,
    -- The first due date of a schedule that the import generated; null for the lender's own.
    generated_from date,

    -- Written only by settle_loans.
    outstanding bigint not null default 0,
    principal_outstanding bigint not null default 0,
    emi_amount bigint not null default 0,
    next_seq int,
    next_due_date date,
    last_due_date date,
    scheduled_total bigint not null default 0,
    principal_paid bigint not null default 0,
    interest_paid bigint not null default 0,
    settlement_paid bigint not null default 0,
    credit bigint not null default 0,
    instalment_count int not null default 0,
    instalments_paid int not null default 0,
    schedule_fault text default 'it has no instalments',
    schedule_digest bigint,
    ledger_version bigint not null default 0
);
create index on loans (customer_id);

create table instalments (
    id uuid not null default gen_random_uuid(),
    loan_id uuid not null references loans,
    seq int not null constraint "seq is 1 to 2000" check (seq between 1 and 2000),
    due_date date not null,
    principal bigint not null,
    interest bigint not null,
    total bigint not null generated always as (principal + interest) stored,
    paid_amount bigint not null default 0,
    constraint "a loan has one instalment of each seq" primary key (loan_id, seq),
    constraint "principal and interest are 0 to 1,000 crore rupees"
        check (principal between 0 and 1000000000000 and interest between 0 and 1000000000000)
);

create table payments (
    id uuid primary key default gen_random_uuid(),
    loan_id uuid not null references loans,
    -- With paid_on, the ledger's order. Neither ever changes, so paging is stable.
    entry_no bigint not null generated always as identity,
    paid_on date not null default india_day(app_now()),
    amount bigint not null constraint "amount is 1 paisa to 1,000 crore rupees"
        check (amount between 1 and 1000000000000),
    state text not null default 'success'
        constraint "state is created, pending, success, failed or reversed"
        check (state in ('created', 'pending', 'success', 'failed', 'reversed')),
    mode text,
    reference text,
    gateway_order_id text unique,
    gateway_payment_id text,
    receipt_no text unique,
    created_at timestamptz not null default app_now(),
    confirmed_at timestamptz,
    reversed_on date,
    reversal_reason text,
    constraint "a payment has a reference or a gateway order, not both"
        check (num_nonnulls(reference, gateway_order_id) = 1),
    constraint "a back-office payment has a mode and is success or reversed"
        check (reference is null or (mode is not null and state in ('success', 'reversed'))),
    constraint "reversed_on and reversal_reason go with state reversed"
        check (num_nonnulls(reversed_on, reversal_reason) = case state when 'reversed' then 2 else 0 end),
    constraint "reversed_on is not before paid_on" check (reversed_on >= paid_on)
);
create index on payments (loan_id, paid_on, entry_no);
create unique index "a reference is used once on a loan" on payments (loan_id, upper(reference))
    where state <> 'reversed';
create sequence receipt_numbers;

-- What a loan's row and its payments cannot tell: reschedules, and closures since undone.
create table loan_events (
    id bigint primary key generated always as identity,
    loan_id uuid not null references loans,
    kind text not null check (kind in ('rescheduled', 'closed', 'foreclosed', 'reopened')),
    happened_on date not null,
    -- What a reschedule added to the schedule's total, so that earlier statements keep their balances.
    amount bigint
);
create index on loan_events (loan_id);

alter table loans enable row level security;
alter table instalments enable row level security;
alter table payments enable row level security;
alter table loan_events enable row level security;

create policy own on loans to app_customer using (customer_id = (select current_customer()));
create policy own on instalments to app_customer using (loan_id in (select id from loans));
create policy own on payments to app_customer using (loan_id in (select id from loans));
create policy own on loan_events to app_customer using (loan_id in (select id from loans));
grant select on loans, instalments, payments, loan_events to app_customer;

create policy staff on loans to backoffice using (true);
create policy staff on instalments to backoffice using (true);
create policy staff on payments to backoffice using (true);
create policy staff on loan_events to backoffice using (true);
grant select on loans, instalments, payments, loan_events to backoffice;
grant insert (id, customer_id, account_no, product, sanctioned_amount, rate_pct, tenure_months,
        disbursed_on, asset_ref, status, closed_on, imported_status, imported_closed_on,
        generated_from),
    update (product, sanctioned_amount, rate_pct, tenure_months, disbursed_on, asset_ref, status,
        closed_on, imported_status, imported_closed_on, generated_from)
    on loans to backoffice;
grant insert (loan_id, seq, due_date, principal, interest),
    update (seq, due_date, principal, interest), delete
    on instalments to backoffice;
grant insert (loan_id, reference, paid_on, amount, mode, state, reversed_on, reversal_reason),
    update (state, reversed_on, reversal_reason)
    on payments to backoffice;
