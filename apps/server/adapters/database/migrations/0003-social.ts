export const social = `
create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users check (blocked_id <> blocker_id),
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);
`;
