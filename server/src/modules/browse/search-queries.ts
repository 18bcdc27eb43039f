import { sql, type SqlBool } from 'kysely';
import { allCategories } from '../../database/categories.js';
import type { Database } from '../../database/database.js';
import type { Category } from '../../database/generated/schema.js';
import { prepareJsonQuery } from '../../database/json-query.js';
import { hideFromPlanner } from '../../database/prepared-query.js';

const MAX_RARE_MATCH_COUNT = 500;

interface SearchParameters {
  categories: Category[];
  searchPatterns: string[];
  indexedPattern: string;
}

// Each category has a title index of its own, which PostgreSQL uses only for a literal category.
const listMatchIds = prepareJsonQuery<SearchParameters, string>(
  (database, { categories, searchPatterns, indexedPattern }) =>
    allCategories
      .map((category) =>
        database
          .selectFrom('needs')
          .select('id as value')
          .where(
            sql<SqlBool>`${sql.lit(category)} = any(${hideFromPlanner(categories, 'text[]')}::text[])`,
          )
          .where('status', '=', sql.lit('open'))
          .where('category', '=', sql.lit(category))
          .where('searchTitle', 'like', hideFromPlanner(indexedPattern, 'text'))
          .where(sql<SqlBool>`search_title like all(${searchPatterns})`),
      )
      .reduce((union, query) => union.unionAll(query))
      .limit(sql.lit(MAX_RARE_MATCH_COUNT + 1)),
);

/** Returns undefined when there is no search, or when more than MAX_RARE_MATCH_COUNT needs match. */
export async function findRareMatchIds(
  database: Database,
  categories: Category[],
  searchPatterns: string[],
): Promise<string[] | undefined> {
  // The trigram index cannot serve LIKE ALL, so it gets the longest word.
  const [indexedPattern] = searchPatterns.toSorted((first, second) => second.length - first.length);
  if (indexedPattern === undefined) return undefined;
  const ids = await listMatchIds(database, { categories, searchPatterns, indexedPattern });
  return ids.length <= MAX_RARE_MATCH_COUNT ? ids : undefined;
}
