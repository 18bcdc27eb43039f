create type payment_status as enum ('pending', 'succeeded', 'failed', 'refunded');
create type purchase_status as enum ('pending', 'succeeded', 'failed');
create type party_role as enum ('client', 'provider');

create table payments (
  id uuid primary key default gen_random_uuid(),
  need_id uuid not null references needs,
  amount_cents integer not null,
  status payment_status not null default 'pending',
  provider_ref text,
  created_at timestamptz not null,
  settled_at timestamptz
);
create unique index payments_one_charge_per_need on payments (need_id)
  where status in ('pending', 'succeeded');
create index on payments (need_id, created_at desc);

create table purchases (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  quote_id uuid not null references quotes,
  amount_cents integer not null,
  status purchase_status not null default 'pending',
  store_transaction_id text unique,
  -- Null on a successful purchase that is kept for the provider's next boost.
  applied_at timestamptz,
  created_at timestamptz not null
);
create index on purchases (user_id, status);

create table reviews (
  id uuid primary key default gen_random_uuid(),
  need_id uuid not null references needs,
  -- Null once the author has requested deletion.
  author_id uuid references users,
  target_id uuid not null references users,
  target_role party_role not null,
  stars integer not null check (stars between 1 and 5),
  text text not null,
  -- Set when support hides the review.
  hidden_reason text,
  created_at timestamptz not null,
  unique (need_id, target_role)
);
create index on reviews (target_id, target_role, created_at desc, id desc);
create index on reviews (author_id);
