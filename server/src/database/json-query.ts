import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from './database.js';
import { type Placeholders, prepareQuery } from './prepared-query.js';

/**
 * A prepared query whose rows have one column, `value`. They arrive as one JSON text, which Node
 * parses several times faster than the driver and the camel case plugin convert rows.
 */
export function prepareJsonQuery<Parameters extends object, Value>(
  buildQuery: (
    database: Database,
    placeholders: Placeholders<Parameters>,
  ) => Expression<{ value: Value }>,
): (database: Database, parameters: Parameters) => Promise<Value[]> {
  const listRows = prepareQuery<Parameters, { json: string }>((database, placeholders) => {
    const values = sql`array(${buildQuery(database, placeholders)})`;
    return database.selectNoFrom(sql<string>`array_to_json(${values})::text`.as('json'));
  });
  return async (database, parameters) => {
    const [row] = await listRows(database, parameters);
    return row ? JSON.parse(row.json) : [];
  };
}

/** The format of `Date.toISOString`. PostgreSQL's own JSON format depends on the time zone. */
export function formatIsoTime(time: Expression<Date>): RawBuilder<string> {
  return sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
