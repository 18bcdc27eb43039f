import type { Dependencies } from '../../dependencies.js';
import { exportQueries, findExportedAccount } from './export-queries.js';
import type { DataExport } from './schemas.js';

export async function exportUserData(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
): Promise<DataExport> {
  const records: DataExport['records'] = {};
  for (const [section, buildQuery] of Object.entries(exportQueries)) {
    records[section] = await buildQuery(database, userId).execute();
  }
  return {
    exportedAt: clock.getTime(),
    account: await findExportedAccount(database, userId),
    records,
  };
}
