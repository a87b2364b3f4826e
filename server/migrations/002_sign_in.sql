-- Row-level security with no policy and no grant keeps a table for the server alone.

-- One row for each number that has asked for a code. Sign-in takes turns on this row.
create table otp_numbers (
    number_hash text primary key,
    wrong_entries int not null default 0,
    locked_until timestamptz,
    touched_at timestamptz not null
);
create index on otp_numbers (touched_at);
alter table otp_numbers enable row level security;

create table otp_codes (
    id uuid primary key default gen_random_uuid(),
    number_hash text not null references otp_numbers on delete cascade,
    code_hash text not null,
    -- Whose sends this counts towards: an unlocking session's id, or 'anyone'. Null when the
    -- gateway never answered, so the code may yet arrive but costs no resend.
    allowance text,
    window_started_at timestamptz not null,
    sent_at timestamptz not null
);
create index on otp_codes (number_hash);
alter table otp_codes enable row level security;

create table send_counters (
    name text primary key,
    sends int not null,
    resets_at timestamptz not null
);
alter table send_counters enable row level security;

create table sessions (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers on delete cascade,
    access_hash text not null unique,
    access_expires_at timestamptz not null,
    last_refresh_hash text,
    device_name text,
    created_at timestamptz not null,
    last_seen_at timestamptz not null,
    expires_at timestamptz not null
);
create index on sessions (customer_id);
create index on sessions (expires_at);
alter table sessions enable row level security;
create policy own on sessions to app_customer using (customer_id = (select current_customer()));
create policy staff on sessions to backoffice using (true);
grant select (id, customer_id, device_name, created_at, last_seen_at, expires_at)
    on sessions to app_customer, backoffice;

-- Spent tokens stay as long as their session, so that a replay is recognised.
create table refresh_tokens (
    hash text primary key,
    session_id uuid not null references sessions on delete cascade,
    parent_hash text
);
create index on refresh_tokens (session_id);
alter table refresh_tokens enable row level security;

create table consents (
    customer_id uuid not null references customers on delete cascade,
    version text not null,
    accepted_at timestamptz not null,
    primary key (customer_id, version)
);
alter table consents enable row level security;
create policy staff on consents to backoffice using (true);
grant select on consents to backoffice;

create table sign_in_events (
    id bigint primary key generated always as identity,
    at timestamptz not null default app_now(),
    kind text not null,
    customer_id uuid references customers on delete set null,
    mobile_ending text check (length(mobile_ending) = 4),
    session_id uuid,
    client_address text
);
create index on sign_in_events (customer_id, at);
create index on sign_in_events (at);
alter table sign_in_events enable row level security;
create policy staff on sign_in_events to backoffice using (true);
grant select on sign_in_events to backoffice;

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

-- Every early end of a session comes through here, so each is in the audit trail.
create function revoke_sessions(session_ids uuid[], reason text, address text) returns int
language sql as $$
    with ended as (delete from sessions where id = any (session_ids) returning id, customer_id),
    recorded as (
        insert into sign_in_events (kind, customer_id, session_id, client_address)
        select reason, customer_id, id, address from ended
    )
    select count(*)::int from ended
$$;
revoke execute on function revoke_sessions from public;

-- For the back office: signs a customer out everywhere, and says how many sessions ended.
create function end_sessions(customer_id uuid) returns int
language sql security definer set search_path = public, pg_temp as $$
    select revoke_sessions(
        array(select id from sessions s where s.customer_id = $1), 'endedByLender', null)
$$;
revoke execute on function end_sessions from public;
grant execute on function end_sessions to backoffice;

create function end_sessions_of_old_mobile() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
    perform revoke_sessions(
        array(select id from sessions where customer_id = new.id), 'mobileChanged', null);
    return null;
end $$;
create trigger mobile_changed after update of mobile on customers
    for each row when (old.mobile <> new.mobile) execute function end_sessions_of_old_mobile();
