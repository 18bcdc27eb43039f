import { z } from 'zod';
import { ProblemError } from './problem.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** The position of a row in a list ordered by a timestamp and then by id. */
export const timeCursorSchema = z.object({
  time: z.coerce.date().min(new Date(0)).max(new Date('9999-01-01')),
  id: z.uuid(),
});

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ProblemError('validation_failed', 'cursor is not a nextCursor of this list', {
      errors: [{ field: 'cursor', code: 'invalid' }],
    });
  }
}

/** Builds a page from up to `limit + 1` rows. The extra row only shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getPosition: (row: Row) => object,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getPosition(lastItem))).toString('base64url');
  return { items, nextCursor };
}
