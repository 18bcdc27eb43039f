-- Rows in the schema of the first release. The provider's bearer token is "released-token".
insert into users (id, auth_subject, display_name, phone, is_provider, created_at) values
  ('00000000-0000-4000-8000-000000000001', 'client', 'Μαρία Σταύρου', '+306912345678', false, now()),
  ('00000000-0000-4000-8000-000000000002', 'provider', 'Νίκος Παππάς', '+306912345679', true, now()),
  ('00000000-0000-4000-8000-000000000003', 'unnamed', null, null, false, now());

insert into auth_tokens (token_hash, user_id, audience, expires_at) values
  (sha256('released-token'), '00000000-0000-4000-8000-000000000002', 'app', now() + interval '1 day');

insert into rate_limits (key, points, expire) values
  ('user:00000000-0000-4000-8000-000000000002', 601, 1);

insert into provider_profiles (user_id, categories, bio, base_lat, base_lng, radius_km, verification)
values ('00000000-0000-4000-8000-000000000002', '{technical}', '', 35.34, 25.13, 30, 'verified');

insert into needs (
  id, client_id, title, search_title, description, category, lat, lng, address_text, rounded_lat,
  rounded_lng, town_name_el, town_name_en, budget_cents, deadline, created_at, updated_at
) values (
  '00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000001',
  'Service boiler', 'service boiler', 'Ο θερμοσίφωνας στάζει από τη βαλβίδα.', 'technical',
  35.3387, 25.1333, 'Δαιδάλου 12', 35.34, 25.13, 'Ηράκλειο', 'Heraklion', 30000,
  now() + interval '1 day', now(), now()
);

insert into quotes (need_id, provider_id, amount_cents, message, start_date, created_at, updated_at)
values (
  '00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000002', 21000, '',
  current_date, now(), now()
);

insert into notifications (user_id, kind, need_id, created_at) values
  ('00000000-0000-4000-8000-000000000001', 'new_quote', '00000000-0000-4000-8000-000000000004', now());

insert into reports (
  reporter_id, target_type, target_id, author_id, reason, description, status, decision_reason, created_at
) values (
  '00000000-0000-4000-8000-000000000002', 'need', '00000000-0000-4000-8000-000000000004',
  '00000000-0000-4000-8000-000000000001', 'other', 'Διπλή αγγελία', 'dismissed', 'Δεν είναι', now()
);
