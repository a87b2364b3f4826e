-- What the import last took from the lender's files. It acts on a difference from these, so a
-- rerun of an old file undoes nothing that was done since by other means.
alter table loans
    -- The first due date of a schedule that the import generated; null for the lender's own.
    add generated_from date,
    add imported_status text not null default 'active',
    add imported_closed_on date;

grant insert (generated_from, imported_status, imported_closed_on),
    update (generated_from, imported_status, imported_closed_on)
    on loans to backoffice;
