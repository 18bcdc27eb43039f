import type pg from 'pg';
import type { StandIns } from './stand-ins.js';

/** Empties the database and the job queue, and returns the stand-ins to their defaults. */
export async function resetServer(pool: pg.Pool, standIns: StandIns): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  );
  // One statement, so that foreign keys are checked once every table is empty.
  const deletions = rows.map(({ tablename }, index) => `d${index} as (delete from ${tablename})`);
  await pool.query(`with ${deletions.join(', ')}
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);

  standIns.clock.setTime(new Date());
  standIns.paymentGateway.reset();
  standIns.pushGateway.reset();
}
