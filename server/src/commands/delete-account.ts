import { readDatabaseUrl } from '../config.js';
import { createDatabase, createPool } from '../database/database.js';
import { systemClock } from '../gateways/clock.js';
import { createLogger } from '../logger.js';
import { recordDeletionRequestByPhone } from '../modules/account/deletion-service.js';
import { runMain } from '../utils/process.js';

const USAGE = `Usage: npm run delete-account -- <phone, as +30XXXXXXXXXX>
For a request that arrived by email. Call the number first, to confirm that its owner sent it.`;

runMain(async () => {
  const [phone] = process.argv.slice(2);
  if (!phone) throw new Error(USAGE);

  const pool = createPool(readDatabaseUrl(process.env), 1, createLogger('warn'));
  const userId = await createDatabase(pool)
    .transaction()
    .execute((database) => {
      // A command has no event bus. Open screens show the change at their next refetch.
      const unitOfWork = { database, now: systemClock.getTime(), publishEvent: () => undefined };
      return recordDeletionRequestByPhone(unitOfWork, phone);
    });
  await pool.end();
  console.log(`Deletion of user ${userId} is requested. The running server completes it.`);
});
