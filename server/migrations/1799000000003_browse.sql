create extension if not exists pg_trgm;

create index needs_open_by_newest
  on needs (created_at desc, id desc, category, rounded_lat, rounded_lng) where status = 'open';
create index needs_open_by_title on needs using gin (search_title gin_trgm_ops)
  where status = 'open';
