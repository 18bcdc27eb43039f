import pg from 'pg';
import { getErrorCode } from './errors.js';

/** Runs `callback` on a connection of its own, for start-up and administration. */
export async function withClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    const address = `${client.host}:${client.port}`;
    const cause = error.message || getErrorCode(error);
    throw new Error(`Cannot connect to PostgreSQL at ${address} (${cause}). Set DATABASE_URL.`);
  });
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}
