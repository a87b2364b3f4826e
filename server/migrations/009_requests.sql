create table service_requests (
    id uuid primary key default gen_random_uuid(),
    -- Short enough to read out on the helpline.
    request_no bigint not null generated always as identity (start with 10001) unique,
    customer_id uuid not null references customers on delete cascade,
    loan_id uuid references loans,
    category text not null constraint "category is one of the six request categories" check (
        category in (
            'statement', 'nocClosure', 'emiDateChange', 'contactUpdate', 'paymentIssue', 'other')),
    description text not null,
    -- Raised by "Delete my account".
    asks_deletion boolean not null default false,
    status text not null default 'submitted'
        constraint "status is one of the six request statuses" check (status in (
            'submitted', 'inProgress', 'awaitingCustomer', 'resolved', 'closed', 'rejected')),
    remark text,
    timeline jsonb not null default '[]',
    created_at timestamptz not null default app_now(),
    updated_at timestamptz not null default app_now()
);
create index on service_requests (customer_id, request_no);
create index on service_requests (loan_id);
create index on service_requests (updated_at);

create trigger extend_timeline before insert or update on service_requests
for each row execute function extend_timeline();

create table request_comments (
    id uuid primary key default gen_random_uuid(),
    seq bigint not null generated always as identity,
    request_id uuid not null references service_requests on delete cascade,
    author text not null default 'staff'
        constraint "author is customer or staff" check (author in ('customer', 'staff')),
    text text not null constraint "a comment is 1 to 1,000 characters"
        check (btrim(text) <> '' and length(text) <= 1000),
    created_at timestamptz not null default app_now()
);
create index on request_comments (request_id, seq);

-- The update locks the request, so a comment cannot slip in while it is being finished.
create function admit_comment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
    request_status text;
begin
    update service_requests set updated_at = new.created_at where id = new.request_id
    returning status into request_status;
    if request_status in ('resolved', 'closed', 'rejected') then
        raise check_violation using
            message = 'a finished request takes no comments',
            constraint = 'a finished request takes no comments';
    end if;
    return null;
end $$;
create trigger admit_comment after insert on request_comments
for each row execute function admit_comment();

create table attachments (
    id uuid primary key default gen_random_uuid(),
    request_id uuid not null references service_requests on delete cascade,
    position int not null check (position between 1 and 3),
    content_type text not null check (content_type in ('image/jpeg', 'image/png')),
    content bytea not null check (length(content) <= 5242880),
    unique (request_id, position)
);
-- Photos are compressed already.
alter table attachments alter column content set storage external;

alter table service_requests enable row level security;
create policy own on service_requests to app_customer
    using (customer_id = (select current_customer()))
    with check (customer_id = (select current_customer())
        and (loan_id is null or exists (select from loans where id = loan_id)));
create policy staff on service_requests to backoffice using (true);
grant select, insert (customer_id, loan_id, category, description, asks_deletion)
    on service_requests to app_customer;
grant select, update (status, remark) on service_requests to backoffice;

alter table request_comments enable row level security;
create policy own on request_comments to app_customer
    using (exists (select from service_requests where id = request_id))
    with check (author = 'customer' and exists (select from service_requests where id = request_id));
create policy staff on request_comments to backoffice using (true) with check (author = 'staff');
grant select, insert (request_id, author, text) on request_comments to app_customer, backoffice;

alter table attachments enable row level security;
create policy own on attachments to app_customer
    using (exists (select from service_requests where id = request_id));
create policy staff on attachments to backoffice using (true);
grant select, insert (request_id, position, content_type, content) on attachments to app_customer;
grant select on attachments to backoffice;
