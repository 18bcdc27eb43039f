import { readDatabaseUrl } from '../config.js';
import { createDatabase, createPool } from '../database/database.js';
import { systemClock } from '../gateways/clock.js';
import { createLogger } from '../logger.js';
import { grantAgentRole, revokeAgentRole } from '../modules/backoffice/agent-service.js';
import { runMain } from '../utils/process.js';

const USAGE = `Usage: npm run agent -- grant <user id or subject> [name]
       npm run agent -- revoke <user id or subject>
The back office shows the subject to a person whose sign-in it refuses.`;

runMain(async () => {
  const [command, idOrSubject, ...nameWords] = process.argv.slice(2);
  if (!idOrSubject || (command !== 'grant' && command !== 'revoke')) throw new Error(USAGE);

  const pool = createPool(readDatabaseUrl(process.env), 1, createLogger('warn'));
  const userId = await createDatabase(pool)
    .transaction()
    .execute((database) => {
      const transaction = { database, now: systemClock.getTime() };
      return command === 'grant'
        ? grantAgentRole(transaction, idOrSubject, nameWords.join(' ') || undefined)
        : revokeAgentRole(transaction, idOrSubject);
    });
  await pool.end();
  console.log(`User ${userId} is ${command === 'grant' ? 'now' : 'no longer'} an agent.`);
});
