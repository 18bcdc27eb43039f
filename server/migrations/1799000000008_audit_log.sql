create type audit_action as enum (
  'view_document', 'approve_verification', 'reject_verification', 'revoke_verification',
  'review_dispute', 'resolve_for_client', 'resolve_for_provider',
  'dismiss_report', 'hide_content', 'suspend_author',
  'grant_role', 'revoke_role'
);
create type audit_target_type as enum ('verification', 'dispute', 'report', 'user');

-- Ids only, with no foreign key to the target, so that an entry outlives an erasure.
create table audit_entries (
  id integer primary key generated always as identity,
  -- Null when the server command changed a role.
  agent_id uuid references users,
  action audit_action not null,
  target_type audit_target_type not null,
  target_id uuid not null,
  -- The document of a view_document entry.
  photo_id uuid,
  created_at timestamptz not null
);
create index on audit_entries (target_id, id);
create index audit_entries_decisions on audit_entries (id) where action <> 'view_document';

create index reports_by_target on reports (target_type, target_id);
