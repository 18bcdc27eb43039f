import { z } from 'zod';
import { categorySchema } from '../../http/schemas.js';

export const deletionStatusSchema = z
  .object({
    status: z.enum(['not_requested', 'pending', 'erased']),
    /** When needs that are still unfinished go to support. Null unless the status is pending. */
    escalatesAt: z.date().nullable(),
    unfinishedNeeds: z.array(
      z.object({ id: z.uuid(), title: z.string(), category: categorySchema }),
    ),
  })
  .meta({ id: 'DeletionStatus' });

export type DeletionStatus = z.infer<typeof deletionStatusSchema>;

// The export is a document for a person, which no client parses. Its queries select the columns.
const recordSchema = z.record(z.string(), z.unknown());

export const dataExportSchema = z
  .object({
    exportedAt: z.date(),
    account: recordSchema,
    records: z.record(z.string(), z.array(recordSchema)),
  })
  .meta({ id: 'DataExport' });

export type DataExport = z.infer<typeof dataExportSchema>;
