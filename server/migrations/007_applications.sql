create type application_status as enum (
    'submitted', 'underReview', 'docsRequired', 'approved', 'rejected', 'disbursed'
);

-- The app's limits on amount and tenure do not bind an application entered at a branch.
create table applications (
    id uuid primary key default gen_random_uuid(),
    entry_no bigint not null generated always as identity,
    customer_id uuid not null references customers on delete cascade,
    product product not null,
    amount bigint not null constraint "amount is 1 paisa to 1,000 crore rupees"
        check (amount between 1 and 1000000000000),
    tenure_months int not null
        constraint "tenure_months is 1 to 360" check (tenure_months between 1 and 360),
    monthly_income bigint not null constraint "monthly_income is 0 to 1,000 crore rupees"
        check (monthly_income between 0 and 1000000000000),
    occupation text not null,
    pin_code pin_code not null,
    status application_status not null default 'submitted',
    remark text,
    timeline jsonb not null default '[]',
    created_at timestamptz not null default app_now(),
    updated_at timestamptz not null default app_now()
);
create index on applications (customer_id, created_at, entry_no);
create unique index "a customer has one open application per product"
    on applications (customer_id, product) where status not in ('rejected', 'disbursed');

create trigger extend_timeline before insert or update on applications
for each row execute function extend_timeline();

alter table applications enable row level security;
create policy own on applications to app_customer using (customer_id = (select current_customer()));
create policy staff on applications to backoffice using (true);
grant select,
    insert (customer_id, product, amount, tenure_months, monthly_income, occupation, pin_code)
    on applications to app_customer;
grant select,
    insert (id, customer_id, product, amount, tenure_months, monthly_income, occupation, pin_code,
        status, remark),
    update (status, remark)
    on applications to backoffice;
