export const gateway = `
create schema gateway;

create table gateway.requests (
  key text primary key,
  terms text not null,
  reply text
);

create table gateway.holds (
  id text primary key,
  key text not null,
  reference text not null,
  card text not null,
  amount_cents integer not null check (amount_cents > 0),
  status text not null check (status in ('held', 'captured', 'voided', 'lapsed')),
  refunded_cents integer not null default 0 check (refunded_cents between 0 and amount_cents),
  expires_at timestamptz not null
);

create table gateway.payouts (
  key text primary key,
  bank text not null,
  amount_cents bigint not null check (amount_cents > 0)
);
`;
