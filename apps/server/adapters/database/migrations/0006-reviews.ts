export const reviews = `
create table reviews (
  id uuid primary key,
  delivery_id uuid not null references deliveries,
  author_id uuid not null references users,
  subject_id uuid not null references users check (subject_id <> author_id),
  subject_role text not null check (subject_role in ('shipper', 'traveler')),
  stars smallint not null check (stars between 1 and 5),
  comment text,
  created_at timestamptz not null,
  edited_at timestamptz,
  reply text,
  replied_at timestamptz,
  unique (delivery_id, author_id)
);
create index reviews_by_subject on reviews (subject_id, created_at, id);
create index reviews_by_role on reviews (subject_id, subject_role, created_at, id);
create index reviews_by_stars on reviews (subject_id, stars, created_at, id);

create table hidden_texts (
  id uuid not null default gen_random_uuid(),
  review_id uuid not null references reviews,
  part text not null check (part in ('review', 'reply')),
  reason text not null,
  hidden_at timestamptz not null,
  primary key (review_id, part)
);
create index hidden_texts_by_age on hidden_texts (hidden_at, id);

create table star_tallies (
  user_id uuid not null references users,
  role text not null,
  stars smallint not null,
  count integer not null,
  primary key (user_id, role, stars)
);

create table reports (
  id uuid primary key,
  reporter_id uuid not null references users,
  target text not null check (target in ('review', 'reply', 'user')),
  target_id uuid not null,
  accused_id uuid not null references users,
  reason text not null,
  note text,
  quote text,
  created_at timestamptz not null,
  closed_at timestamptz
);
create unique index reports_open_once on reports (target_id, target, reporter_id) where closed_at is null;
create index reports_waiting on reports (created_at, id) where closed_at is null;
create index reports_by_reporter on reports (reporter_id, created_at);
create index reports_by_accused on reports (accused_id);

create table suspensions (
  user_id uuid primary key references users,
  reason text not null,
  suspended_at timestamptz not null,
  withdrawn boolean not null default false
);
create index suspensions_by_age on suspensions (suspended_at, user_id);

create table departed_suspensions (
  identifier_hash text primary key,
  deleted_at timestamptz not null
);
`;
