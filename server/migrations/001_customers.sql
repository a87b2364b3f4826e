-- Roles belong to the cluster, so another database may have made them, even at this moment.
do $$
declare
    role_name text;
begin
    foreach role_name in array array['app_customer', 'backoffice'] loop
        begin
            if to_regrole(role_name) is null then
                execute format('create role %I nologin', role_name);
            end if;
        exception when duplicate_object or unique_violation then null;
        end;
        -- Before PostgreSQL 16 membership is enough to SET ROLE; from 16 that is its own option.
        if not pg_has_role(role_name, case
            when current_setting('server_version_num')::int >= 160000 then 'set' else 'member'
        end) then
            execute format('grant %I to current_user', role_name);
        end if;
    end loop;
end $$;

-- Functions here are owned by app_customer, so they read under row-level security.
create schema api authorization app_customer;

-- The API passes its clock in app.now; the back office's writes take the database's.
create function app_now() returns timestamptz language sql stable
return coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now());

create function india_day(moment timestamptz) returns date language sql immutable
return (moment at time zone interval '05:30')::date;

create function iso_instant(moment timestamptz) returns text language sql stable
return to_char(moment at time zone interval '00:00', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function current_customer() returns uuid language sql stable
return nullif(current_setting('app.customer_id', true), '')::uuid;

-- Constraints are named as sentences, because the name is what the back office sees in an error.
create domain mobile_number as text
    constraint "a mobile is 10 digits starting with 6-9" check (value ~ '^[6-9][0-9]{9}$');

create domain pin_code as text
    constraint "a PIN code is 6 digits" check (value ~ '^[1-9][0-9]{5}$');

create type product as enum (
    'commercialVehicle', 'car', 'tractor', 'constructionEquipment', 'securedBusiness',
    'homeRenovation'
);

create table customers (
    id uuid primary key default gen_random_uuid(),
    mobile mobile_number not null constraint "a mobile belongs to one customer" unique,
    full_name text constraint "a name is not blank" check (btrim(full_name) <> ''),
    dob date constraint "dob is a real date" check (dob between '1900-01-01' and '2200-01-01'),
    email text,
    address_line text,
    pin_code pin_code,
    state text,
    notify_due boolean not null default false,
    -- Which of name, PIN code and state the customer has changed; an import leaves those alone.
    edited_fields text[] not null default '{}',
    created_at timestamptz not null default app_now(),
    constraint "a profile has a name, dob, PIN code and state"
        check (full_name is null or num_nulls(dob, pin_code, state) = 0)
);

alter table customers enable row level security;
create policy own on customers to app_customer using (id = (select current_customer()));
create policy staff on customers to backoffice using (true);
grant select, update (full_name, dob, email, address_line, pin_code, state, notify_due, edited_fields)
    on customers to app_customer;
grant select, insert, update (mobile, full_name, dob, email, address_line, pin_code, state)
    on customers to backoffice;

-- For a table with status, remark, timeline and updated_at: each change of status, and each
-- remark, becomes a timeline entry. The remark column is emptied so that it is never told twice.
create function extend_timeline() returns trigger language plpgsql as $$
begin
    new.remark := nullif(btrim(new.remark), '');
    new.timeline := case when tg_op = 'INSERT' then '[]' else old.timeline end;
    if tg_op = 'INSERT' or new.status <> old.status or new.remark is not null then
        new.updated_at := case when tg_op = 'INSERT' then new.created_at else app_now() end;
        new.timeline := new.timeline || jsonb_strip_nulls(jsonb_build_object(
            'status', new.status, 'at', iso_instant(new.updated_at), 'remark', new.remark));
        new.remark := null;
    end if;
    return new;
end $$;

-- Which record each create call made, so that a retry finds it and makes no twin.
create table idempotency_keys (
    customer_id uuid not null references customers on delete cascade,
    key text not null,
    fingerprint text not null,
    record_id uuid,
    created_at timestamptz not null default app_now(),
    primary key (customer_id, key)
);
create index on idempotency_keys (created_at);
alter table idempotency_keys enable row level security;
create policy own on idempotency_keys to app_customer
    using (customer_id = (select current_customer()));
grant select, insert, update (record_id) on idempotency_keys to app_customer;
