create type locale as enum ('el', 'en');
create type category as enum
  ('property_renovation', 'education', 'technical', 'home', 'professional', 'personal');
create type verification_status as enum ('none', 'pending', 'verified', 'rejected');
create type token_audience as enum ('app', 'backoffice');

-- An erased user keeps a row without personal data, so that the other party's history still opens.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject text unique,
  display_name text,
  phone text,
  locale locale not null default 'el',
  is_provider boolean not null default false,
  is_agent boolean not null default false,
  -- Ratings received as a client. Those received as a provider are in provider_profiles.
  client_rating_sum integer not null default 0,
  client_rating_count integer not null default 0,
  suspension_reason text,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  created_at timestamptz not null
);

-- Keyed hashes of the sign-in subjects of erased accounts that were suspended.
create table suspended_subjects (
  subject_hash bytea primary key
);

create table auth_tokens (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  user_id uuid not null references users,
  audience token_audience not null,
  expires_at timestamptz not null
);
create index on auth_tokens (user_id);
create index on auth_tokens (expires_at);

create table provider_profiles (
  user_id uuid primary key references users,
  categories text[] not null,
  bio text not null,
  base_lat double precision not null,
  base_lng double precision not null,
  radius_km integer not null check (radius_km between 5 and 300),
  verification verification_status not null default 'none',
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  completed_count integer not null default 0
);

create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  -- The clean-up job has found the photo attached, and skips it until it is detached.
  is_attachment_checked boolean not null default false,
  created_at timestamptz not null
);
create index on photos (owner_id);
create index photos_unchecked on photos (created_at) where not is_attachment_checked;

create function reset_attachment_check() returns trigger language plpgsql as $$
begin
  update photos set is_attachment_checked = false where id = old.photo_id and is_attachment_checked;
  return null;
end $$;

create table idempotent_responses (
  user_id uuid not null references users,
  idempotency_key text not null,
  request_hash bytea not null,
  response_json text,
  created_at timestamptz not null,
  primary key (user_id, idempotency_key)
);
create index on idempotent_responses (created_at);

-- The columns are those that rate-limiter-flexible expects. Losing counters in a crash is harmless.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
