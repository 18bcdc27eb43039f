import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type Kysely,
  sql,
  type SqlBool,
} from 'kysely';
import type { DB } from './generated/schema.js';

export type Placeholders<Parameters> = {
  [Name in keyof Parameters]-?: Expression<Parameters[Name]>;
};

class Placeholder {
  constructor(readonly name: string) {}
}

const statementNamesBySql = new Map<string, string>();

/** The name under which PostgreSQL keeps the plan of `sqlText`, if `prepareQuery` compiled it. */
export function findStatementName(sqlText: string): string | undefined {
  return statementNamesBySql.get(sqlText);
}

function createPlaceholders<Parameters extends object>(names: string[]): Placeholders<Parameters> {
  const entries = names.map((name) => [name, sql.val(new Placeholder(name))]);
  return Object.fromEntries(entries);
}

/**
 * For a query on a hot path, where building and planning cost more than executing. Kysely builds it
 * once a process, and PostgreSQL plans it once a connection. Every call must pass every parameter.
 * List the selected columns: with `*`, a migration that adds one fails the kept plan.
 */
export function prepareQuery<Parameters extends object, Row>(
  buildQuery: (database: Kysely<DB>, placeholders: Placeholders<Parameters>) => Compilable<Row>,
): (database: Kysely<DB>, parameters: Parameters) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, parameters) => {
    if (!query) {
      query = buildQuery(database, createPlaceholders(Object.keys(parameters))).compile();
      if (!findStatementName(query.sql)) {
        statementNamesBySql.set(query.sql, `prepared_${statementNamesBySql.size}`);
      }
    }
    const values = query.parameters.map((value) =>
      value instanceof Placeholder ? parameters[value.name as keyof Parameters] : value,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters: values });
    return rows;
  };
}

/**
 * PostgreSQL keeps a plan only if it looks as cheap as the plans made for particular values. It
 * does not look into a subquery for a value, so all of them cost the same and it keeps one.
 */
export function hideFromPlanner<Value>(value: Expression<Value>, type: string): Expression<Value> {
  return sql`(select (${value})::${sql.raw(type)})`;
}

/** Tests `column` against an array parameter, with one plan for arrays of every length. */
export function isAnyOf<Value>(
  column: string,
  values: Expression<readonly Value[]>,
  type: string,
): Expression<SqlBool> {
  const arrayType = `${type}[]`;
  return sql`${sql.ref(column)} = any(${hideFromPlanner(values, arrayType)}::${sql.raw(arrayType)})`;
}
