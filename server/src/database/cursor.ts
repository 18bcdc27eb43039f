import { type Expression, sql, type SqlBool } from 'kysely';

export interface TimeCursor {
  time: Date;
  id: string;
}

/** Selects the rows after `cursor` in a list ordered by `(time, id)`. Without a cursor, all rows. */
export function isAfterCursor(
  [timeColumn, idColumn]: [string, string],
  direction: 'asc' | 'desc',
  cursor: TimeCursor | undefined,
): Expression<SqlBool> {
  if (!cursor) return sql.lit(true);
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) ${operator} (${cursor.time}, ${cursor.id})`;
}
