-- First, because it takes the strongest lock. Upgrading a lock later deadlocks with running writes.
drop index needs_open_by_title;

-- One title index for each category, so that a search reads only the provider's categories. In a
-- shared index it reads a word's entries in every category, and then every entry of the category.
create index needs_open_property_renovation_by_title on needs using gin (search_title gin_trgm_ops)
  where status = 'open' and category = 'property_renovation';
create index needs_open_education_by_title on needs using gin (search_title gin_trgm_ops)
  where status = 'open' and category = 'education';
create index needs_open_technical_by_title on needs using gin (search_title gin_trgm_ops)
  where status = 'open' and category = 'technical';
create index needs_open_home_by_title on needs using gin (search_title gin_trgm_ops)
  where status = 'open' and category = 'home';
create index needs_open_professional_by_title on needs using gin (search_title gin_trgm_ops)
  where status = 'open' and category = 'professional';
create index needs_open_personal_by_title on needs using gin (search_title gin_trgm_ops)
  where status = 'open' and category = 'personal';
