create table threads (
  need_id uuid not null references needs,
  provider_id uuid not null references users,
  client_id uuid not null references users,
  -- Breaks ties in the list's order.
  id uuid not null default gen_random_uuid(),
  last_sequence integer not null default 0,
  is_push_queued boolean not null default false,
  last_activity_at timestamptz not null,
  primary key (need_id, provider_id)
);
create index on threads (client_id, last_activity_at desc, id desc);
create index on threads (provider_id, last_activity_at desc, id desc);

create table messages (
  id uuid primary key default gen_random_uuid(),
  need_id uuid not null,
  provider_id uuid not null,
  -- 1, 2, 3… within the thread. It is assigned under the thread's row lock, so it follows commit
  -- order, and a reader who has seen a message has been able to see all before it.
  sequence integer not null,
  -- Both are copied from the thread, whose foreign keys cover them.
  sender_id uuid not null,
  recipient_id uuid not null,
  client_msg_id text not null,
  body text not null,
  -- Set when support hides the message.
  hidden_reason text,
  sent_at timestamptz not null,
  read_at timestamptz,
  foreign key (need_id, provider_id) references threads,
  unique (need_id, provider_id, sequence),
  unique (sender_id, client_msg_id)
);
create index on messages (recipient_id, need_id, provider_id) where read_at is null;

-- The problem code that keeps a party from writing in a thread, or null when they may write.
create function find_send_refusal(thread threads, sender uuid) returns text
language plpgsql stable as $$
begin
  return (
    select case
      when client.erased_at is not null or provider.erased_at is not null then 'chat_closed'
      when award.is_unfinished then null
      when author.suspension_reason is not null then 'account_suspended'
      when author.deletion_requested_at is not null then 'deletion_pending'
      when award.is_won then null
      when exists (
        select from blocks
        where (blocker_id = thread.client_id and blocked_id = thread.provider_id)
           or (blocker_id = thread.provider_id and blocked_id = thread.client_id)
      ) then 'chat_closed'
    end
    from users client, users provider, users author, (
      select
        awarded_provider_id = thread.provider_id as is_won,
        awarded_provider_id = thread.provider_id and status not in ('paid', 'cancelled') as is_unfinished
      from needs where id = thread.need_id
    ) award
    where client.id = thread.client_id and provider.id = thread.provider_id and author.id = sender
  );
end $$;

-- A function, so that a send takes one round trip and its statements are planned once a connection.
-- The outcome is 'stored', 'duplicate' or a problem code.
create function store_message(
  need uuid, provider uuid, sender uuid, client_message_id text, message_body text,
  send_time timestamptz, push_time timestamptz,
  out outcome text, out message messages
) language plpgsql as $$
declare
  thread threads;
begin
  select * into thread from threads
  where need_id = need and provider_id = provider and sender in (client_id, provider_id)
  for no key update;
  if not found then
    outcome := 'not_found';
    return;
  end if;

  select * into message from messages where sender_id = sender and client_msg_id = client_message_id;
  outcome := case when found then 'duplicate' else coalesce(find_send_refusal(thread, sender), 'stored') end;
  if outcome <> 'stored' then
    return;
  end if;

  insert into messages
    (need_id, provider_id, sequence, sender_id, recipient_id, client_msg_id, body, sent_at)
  values (
    need, provider, thread.last_sequence + 1, sender,
    case when sender = provider then thread.client_id else provider end,
    client_message_id, message_body, send_time
  )
  returning * into message;

  update threads
  set last_sequence = message.sequence,
      last_activity_at = send_time,
      is_push_queued = is_push_queued or push_time is not null
  where need_id = need and provider_id = provider;

  -- One job covers every message that arrives before it runs.
  if push_time is not null and not thread.is_push_queued then
    perform graphile_worker.add_job(
      'push_messages',
      json_build_object('needId', need, 'providerId', provider, 'firstSequence', message.sequence),
      run_at => push_time
    );
  end if;
end $$;
