create table sessions (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers on delete cascade,
    access_hash text not null unique,
    access_expires_at timestamptz not null,
    created_at timestamptz not null,
    expires_at timestamptz not null
);
create index on sessions (customer_id);
alter table sessions enable row level security;

-- Checks an access token and scopes the rest of the transaction to its customer.
create function enter_session(token_hash text, moment timestamptz, out session_id uuid, out customer uuid)
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    select id, customer_id into session_id, customer from sessions
    where access_hash = token_hash and access_expires_at > moment and expires_at > moment;
    if not found then
        raise 'no live session' using errcode = 'LA401';
    end if;
    perform set_config('app.customer_id', customer::text, true);
end $$;
revoke execute on function enter_session from public;
grant execute on function enter_session to app_customer;
