create table threads (
  need_id uuid not null references needs,
  provider_id uuid not null references users,
  client_id uuid not null references users,
  last_activity_at timestamptz not null,
  primary key (need_id, provider_id)
);
create index on threads (client_id, last_activity_at desc);
create index on threads (provider_id, last_activity_at desc);

create table messages (
  id uuid primary key default gen_random_uuid(),
  need_id uuid not null,
  provider_id uuid not null,
  sender_id uuid not null references users,
  client_msg_id text not null,
  body text not null,
  -- Set when support hides the message.
  hidden_reason text,
  sent_at timestamptz not null,
  read_at timestamptz,
  foreign key (need_id, provider_id) references threads,
  unique (sender_id, client_msg_id)
);
create index on messages (need_id, provider_id, sent_at desc);
