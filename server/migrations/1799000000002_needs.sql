create type need_status as enum
  ('open', 'awarded', 'done_by_provider', 'completed', 'paid', 'cancelled', 'expired', 'disputed');
create type need_event_kind as enum (
  'post', 'accept', 'cancel', 'expire', 'mark_done', 'mark_received', 'auto_complete', 'pay',
  'open_dispute', 'withdraw_dispute', 'resolve_for_client', 'resolve_for_provider'
);
create type quote_status as enum ('active', 'withdrawn', 'accepted', 'lost');

create table needs (
  id uuid primary key default gen_random_uuid(),
  client_id uuid not null references users,
  title text not null,
  search_title text not null,
  description text not null,
  category category not null,
  -- The exact point and address are null after the client's erasure.
  lat double precision,
  lng double precision,
  address_text text,
  rounded_lat double precision not null,
  rounded_lng double precision not null,
  town_name_el text not null,
  town_name_en text not null,
  budget_cents integer not null check (budget_cents between 1000 and 10000000),
  deadline timestamptz not null,
  status need_status not null default 'open',
  status_before_dispute need_status,
  awarded_quote_id uuid,
  awarded_provider_id uuid references users,
  awarded_amount_cents integer,
  auto_complete_at timestamptz,
  -- Set when support hides the need.
  hidden_reason text,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on needs (client_id, status, created_at desc, id desc);
create index on needs (awarded_provider_id, status) where awarded_provider_id is not null;
-- The price guide's grid, with cells of about 22 km.
create index needs_paid_by_cell
  on needs (category, floor(rounded_lat * 5), floor(rounded_lng * 4), created_at desc)
  include (awarded_amount_cents, rounded_lat, rounded_lng)
  where status = 'paid';

create table need_photos (
  need_id uuid not null references needs,
  photo_id uuid not null references photos on delete cascade,
  position integer not null,
  primary key (need_id, photo_id)
);
create index on need_photos (photo_id);
create trigger reset_attachment_check after delete on need_photos
  for each row execute function reset_attachment_check();

create table need_events (
  id integer primary key generated always as identity,
  need_id uuid not null references needs,
  kind need_event_kind not null,
  status need_status not null,
  -- Null when the server acted.
  actor_id uuid references users,
  created_at timestamptz not null
);
create index on need_events (need_id, id);

create table quotes (
  id uuid primary key default gen_random_uuid(),
  need_id uuid not null references needs,
  provider_id uuid not null references users,
  amount_cents integer not null check (amount_cents >= 100),
  message text not null,
  start_date date not null,
  status quote_status not null default 'active',
  boosted boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create unique index quotes_one_active_per_provider on quotes (need_id, provider_id)
  where status = 'active';
create unique index quotes_one_accepted_per_need on quotes (need_id) where status = 'accepted';
create index on quotes (need_id, status, amount_cents);
create index on quotes (provider_id, status, created_at desc, id desc);

alter table needs add foreign key (awarded_quote_id) references quotes;
