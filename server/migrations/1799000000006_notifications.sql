create type notification_kind as enum (
  'new_need', 'new_quote', 'outbid', 'budget_raised', 'no_quotes', 'quote_won', 'quote_lost',
  'need_expired', 'need_cancelled', 'work_done', 'work_received', 'auto_completed',
  'payment_reminder', 'paid', 'review_received',
  'visit_proposed', 'visit_confirmed', 'visit_reminder',
  'dispute_opened', 'dispute_updated', 'dispute_resolved', 'dispute_withdrawn',
  'verification_approved', 'verification_rejected', 'verification_revoked',
  'content_hidden', 'account_suspended', 'deletion_requested'
);

create type notification_group as enum
  ('messages', 'new_needs', 'quotes', 'progress', 'visits', 'payments', 'support');

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind notification_kind not null,
  need_id uuid references needs,
  -- The reason that support gave, for the kinds that have one.
  note text,
  read boolean not null default false,
  is_pushed boolean not null default false,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at desc, id desc);
create index on notifications (user_id) where not read;

-- A muted group gets no pushes. Its notifications are still listed in the app.
create table muted_notification_groups (
  user_id uuid not null references users,
  notification_group notification_group not null,
  primary key (user_id, notification_group)
);

create table push_tokens (
  token text primary key,
  user_id uuid not null references users,
  -- Signing out deletes the auth token and, with it, the device's registration.
  auth_token_id uuid not null references auth_tokens on delete cascade
);
create index on push_tokens (user_id);
create index on push_tokens (auth_token_id);
