// SQL's lower() follows the database's locale, which may know only ASCII. These are Latin to Armenian.
const capitals = Array.from({ length: 0x590 }, (_, code) => String.fromCharCode(code))
  .filter((letter) => letter !== letter.toLowerCase() && letter === letter.normalize("NFKD"))
  .join("");
const smallLetters = [...capitals].map((letter) => letter.toLowerCase()).join("");

export const social = String.raw`
create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users check (blocked_id <> blocker_id),
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users check (followee_id <> follower_id),
  created_at timestamptz not null,
  primary key (follower_id, followee_id)
);
create index follows_by_followee on follows (followee_id);

create table completions (
  delivery_id uuid primary key references deliveries,
  shipper_id uuid not null references users,
  traveler_id uuid not null references users,
  completed_at timestamptz not null,
  on_time boolean not null
);
create index completions_by_shipper on completions (shipper_id, completed_at);
create index completions_by_traveler on completions (traveler_id, completed_at);

create table carried_tallies (
  user_id uuid primary key references users,
  carried integer not null,
  on_time integer not null
);

create table posts (
  user_id uuid not null,
  at timestamptz not null,
  id uuid not null,
  named_user_id uuid,
  primary key (user_id, at, id) include (named_user_id)
);

-- The words of a name, without case, accents or apostrophes.
create function name_words(name text) returns text[] language sql immutable strict parallel safe as $$
  select array_remove(regexp_split_to_array(
    translate(translate(regexp_replace(normalize(name, nfkd), '[\u0300-\u036f\u0027\u2018\u2019]', '', 'g'),
      '${capitals}', '${smallLetters}'), 'øłđıς', 'oldiσ'),
    '[\s!-/:-@\[-\u0060{-~]+'), '')
$$;
create index users_by_name on users using gin (array_to_tsvector(name_words(display_name))) with (fastupdate = off);
`;
