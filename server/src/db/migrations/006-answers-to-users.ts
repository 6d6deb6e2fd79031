export const answersToUsers = `
alter table users add column pin_reset_declined_at timestamptz;

-- Kept apart from the audit log, whose reasons are for staff alone.
create table adjustment_explanations (
  ref_id uuid primary key,
  user_id uuid not null references users,
  text text not null
);
create index on adjustment_explanations (user_id);
`;
