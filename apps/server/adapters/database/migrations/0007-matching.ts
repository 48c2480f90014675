export const matching = `
alter table deliveries add column stamp xid8;
create index deliveries_by_stamp on deliveries (stamp) where stamp is not null;
create index deliveries_open on deliveries (id) where state = 'open';

alter table users add column stamp xid8;
create index users_by_stamp on users (stamp) where stamp is not null;

create function stamp_row() returns trigger language plpgsql as $$
begin
  new.stamp := pg_current_xact_id();
  return new;
end $$;
create trigger stamp_new_job before insert on deliveries
  for each row when (new.state = 'open') execute function stamp_row();
create trigger stamp_changed_job before update on deliveries
  for each row when (old.state = 'open' or new.state = 'open') execute function stamp_row();
create trigger stamp_changed_profile
  before update of display_name, photo_id, rating_sum, rating_count, completed_count, deleted_at on users
  for each row execute function stamp_row();

create table traveler_routes (
  id uuid primary key,
  traveler_id uuid not null references users,
  name text not null,
  start jsonb not null,
  "end" jsonb not null,
  polyline text not null,
  max_detour_km double precision not null,
  depart_at timestamptz,
  size text[] not null,
  min_fee_cents integer not null,
  hide_against_travel boolean not null,
  alerts boolean not null,
  reach box not null,
  created_at timestamptz not null
);
create index traveler_routes_by_traveler on traveler_routes (traveler_id);

create table unseen_route_jobs (
  route_id uuid not null references traveler_routes on delete cascade,
  delivery_id uuid not null,
  deliver_by timestamptz not null,
  primary key (route_id, delivery_id)
);
create index unseen_route_jobs_by_age on unseen_route_jobs (deliver_by);

create table jobs_to_announce (
  delivery_id uuid primary key,
  posted_at timestamptz not null
);

create function queue_announcement() returns trigger language plpgsql as $$
begin
  insert into jobs_to_announce values (new.id, new.updated_at);
  return null;
end $$;
create trigger announce_posted_job after update of state on deliveries
  for each row when (old.state = 'draft' and new.state = 'open') execute function queue_announcement();

create table planned_jobs (
  traveler_id uuid not null references users,
  delivery_id uuid not null references deliveries,
  trip_id uuid not null,
  pickup_position integer not null,
  dropoff_position integer not null,
  primary key (traveler_id, delivery_id)
);
`;
