create type verification_doc_kind as enum ('id', 'certificate');
create type verification_case_status as enum ('pending', 'approved', 'rejected', 'revoked');
create type dispute_reason as enum ('not_done', 'quality', 'price', 'other');
create type dispute_status as enum
  ('open', 'in_review', 'resolved_client', 'resolved_provider', 'closed');
create type dispute_event_kind as enum
  ('opened', 'replied', 'in_review', 'resolved_client', 'resolved_provider', 'closed');
create type report_target_type as enum ('need', 'profile', 'review', 'message');
create type report_reason as enum ('spam', 'offensive', 'fraud', 'other');
create type report_status as enum ('open', 'dismissed', 'content_hidden', 'author_suspended');

-- One row a submission.
create table verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  status verification_case_status not null default 'pending',
  reason text,
  created_at timestamptz not null,
  decided_at timestamptz
);
create unique index verifications_one_pending_per_user on verifications (user_id)
  where status = 'pending';
create index on verifications (user_id, created_at desc);
create index on verifications (status, created_at, id);

create table verification_docs (
  id uuid primary key default gen_random_uuid(),
  verification_id uuid not null references verifications on delete cascade,
  kind verification_doc_kind not null,
  photo_id uuid not null references photos on delete cascade,
  position integer not null
);
create index on verification_docs (verification_id);
create index on verification_docs (photo_id);

create table disputes (
  id uuid primary key default gen_random_uuid(),
  need_id uuid not null references needs,
  -- Null when the server escalated a need that delays an account deletion.
  opened_by uuid references users,
  reason dispute_reason not null,
  status dispute_status not null default 'open',
  created_at timestamptz not null,
  unique (need_id, opened_by)
);
create unique index disputes_one_unresolved_per_need on disputes (need_id)
  where status in ('open', 'in_review');
create index on disputes (status, created_at, id);
create index disputes_unresolved_queue on disputes (created_at, id)
  where status in ('open', 'in_review');
create index on disputes (opened_by);

-- The text is the description, a reply or the resolution note, by kind.
create table dispute_events (
  id integer primary key generated always as identity,
  dispute_id uuid not null references disputes,
  kind dispute_event_kind not null,
  actor_id uuid references users,
  text text,
  created_at timestamptz not null
);
create index on dispute_events (dispute_id, id);
create index on dispute_events (actor_id);

create table dispute_photos (
  dispute_event_id integer not null references dispute_events,
  photo_id uuid not null references photos on delete cascade,
  position integer not null,
  primary key (dispute_event_id, photo_id)
);
create index on dispute_photos (photo_id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  target_type report_target_type not null,
  target_id uuid not null,
  author_id uuid references users,
  reason report_reason not null,
  description text not null,
  -- A copy of the content as it was reported, since its author can edit the original.
  content_title text,
  content_text text not null default '',
  content_stars integer,
  status report_status not null default 'open',
  decision_reason text,
  created_at timestamptz not null,
  decided_at timestamptz
);
create unique index reports_one_open_per_reporter on reports (target_type, target_id, reporter_id)
  where status = 'open';
create index on reports (status, created_at, id);
create index on reports (reporter_id);
create index on reports (author_id);

create table report_photos (
  report_id uuid not null references reports,
  photo_id uuid not null references photos on delete cascade,
  position integer not null,
  primary key (report_id, photo_id)
);
create index on report_photos (photo_id);
create trigger reset_attachment_check after delete on report_photos
  for each row execute function reset_attachment_check();

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocker_id, created_at desc, blocked_id desc);
create index on blocks (blocked_id);

create table visits (
  need_id uuid primary key references needs,
  proposed_by uuid not null references users,
  scheduled_at timestamptz not null,
  confirmed_at timestamptz,
  reminded_at timestamptz
);
