create extension if not exists btree_gin;
create extension if not exists pg_trgm;

-- Kilometres east and north on the plane that touches the Earth at 38° N, 24° E. Inside Greece, the
-- distance between two such points is within 0.4% of the great-circle distance.
create function to_planar_point(lat double precision, lng double precision) returns point
  language sql immutable parallel safe
  return point(
    6371 * cosd(lat) * sind(lng - 24),
    6371 * (cosd(38) * sind(lat) - sind(38) * cosd(lat) * cosd(lng - 24))
  );

-- Browse by newest skips the needs outside its area without reading the table.
create index needs_open_by_newest
  on needs (created_at desc, id desc, rounded_lat, rounded_lng) where status = 'open';
create index needs_open_by_nearest on needs using gist (to_planar_point(rounded_lat, rounded_lng))
  where status = 'open';
create index needs_open_by_title on needs using gin (category, search_title gin_trgm_ops)
  where status = 'open';

-- A box of longitudes and latitudes that contains the circle. A degree is just over 111 km.
create function to_bounding_box(lat double precision, lng double precision, radius_km double precision)
  returns box language sql immutable parallel safe
  return box(
    point(lng - radius_km / 111.0 / cosd(lat), lat - radius_km / 111.0),
    point(lng + radius_km / 111.0 / cosd(lat), lat + radius_km / 111.0)
  );

create index provider_profiles_by_service_area on provider_profiles
  using gist (to_bounding_box(base_lat, base_lng, radius_km))
  where verification = 'verified';

create index quotes_by_provider on quotes (provider_id, created_at desc, id desc);
create index needs_paid_by_provider on needs (awarded_provider_id, updated_at)
  where status = 'paid';

-- The latest alert for each provider on a need, which limits how often the next is sent.
create table outbid_alerts (
  need_id uuid not null references needs,
  provider_id uuid not null references users,
  sent_at timestamptz not null,
  primary key (need_id, provider_id)
);
