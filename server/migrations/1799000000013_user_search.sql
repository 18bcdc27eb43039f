-- Folds case, Greek accents and spaces. Each Greek letter becomes a Latin one, because under the C
-- locale lower() and pg_trgm handle only ASCII. The space has no replacement, so it is removed.
create function fold_search_text(value text) returns text
  language sql immutable parallel safe
  return translate(
    lower(value),
    'αβγδεζηθικλμνξοπρστυφχψω' || 'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩ' || 'άέήίόύώϊϋΐΰς' || 'ΆΈΉΊΌΎΏΪΫ ',
    'avgdezhqiklmnjoprstyfxcw' || 'avgdezhqiklmnjoprstyfxcw' || 'aehioywiyiys' || 'aehioywiy'
  );

-- It covers every user, because the planner ignores a partial index's statistics, and needs them to
-- tell a rare name from a common one.
create index users_by_name_and_phone on users
  using gin (fold_search_text(display_name || phone) gin_trgm_ops);
analyze users;
