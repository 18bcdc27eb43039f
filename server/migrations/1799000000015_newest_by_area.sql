-- First, because it takes the strongest lock. Upgrading a lock later deadlocks with running writes.
drop index needs_open_by_newest;

create extension if not exists cube;

-- Degrees north, degrees east and days. Greece and a need's lifetime span about ten of each.
create function to_space_time(lat double precision, lng double precision, at_time timestamptz)
  returns cube language sql immutable parallel safe
  return cube(array[lat, lng, date_part('epoch', at_time - timestamptz '2000-01-01Z') / 86400]);

-- Gives the newest needs of an area without reading those elsewhere. An index by time alone has to
-- pass most of the country's needs to fill a page for an island.
create index needs_open_by_area_and_time on needs
  using gist (to_space_time(rounded_lat, rounded_lng, created_at)) where status = 'open';
