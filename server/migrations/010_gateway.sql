create table gateway_orders (
    -- Deferred, because merging an app payment with its echo replaces the payment's row.
    payment_id uuid primary key references payments deferrable initially deferred,
    checkout_url text not null,
    expires_at timestamptz not null,
    -- True until the gateway has given its last word on the order.
    watched boolean not null default true,
    checks int not null default 0,
    next_check_at timestamptz not null default '-infinity'
);
create index on gateway_orders (next_check_at) where watched;

-- What the gateway said that credited nothing and needs a person.
create table gateway_exceptions (
    id bigint primary key generated always as identity,
    reason text not null check (reason in (
        'badSignature', 'unreadable', 'unknownOrder', 'wrongAmount', 'paidTwice', 'echoDiffers',
        'undecided')),
    gateway_order_id text,
    gateway_payment_id text,
    amount bigint,
    body text,
    times bigint not null default 1,
    first_seen_at timestamptz not null default app_now(),
    last_seen_at timestamptz not null default app_now(),
    constraint repeats_share_a_row
        unique nulls not distinct (reason, gateway_order_id, gateway_payment_id, amount)
);

alter table gateway_orders enable row level security;
alter table gateway_exceptions enable row level security;
create policy staff on gateway_exceptions to backoffice using (true);
grant select, delete on gateway_exceptions to backoffice;
