import { subDays, subHours } from 'date-fns';
import { runInTransaction } from '../../src/database/unit-of-work.js';
import { approveVerification } from '../../src/modules/verification/decisions.js';
import type { RunningServer } from '../../src/server.js';
import { type AccountInput, createAccount } from '../accounts.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import { runDueJobs } from '../due-jobs.js';
import { featuredNeeds, otherNeeds } from './current-needs.js';
import { drawDocument } from './drawings.js';
import { pastNeeds } from './past-needs.js';
import { people, type Subject } from './people.js';
import { type SeedContext, seedNeed } from './seed-need.js';
import { SeedUser } from './seed-user.js';

const HISTORY_DAYS = 365;
const accounts = Object.entries(people) as [Subject, AccountInput][];

async function seedUsers({ dependencies, port }: RunningServer): Promise<SeedContext['users']> {
  const users: Partial<SeedContext['users']> = {};
  for (const [index, [authSubject, input]] of accounts.entries()) {
    const phone = `+3069000000${String(index).padStart(2, '0')}`;
    const account = await createAccount(dependencies, { ...input, authSubject, phone });
    users[authSubject] = new SeedUser(`http://localhost:${port}`, account);
  }
  const createdAt = subDays(new Date(), HISTORY_DAYS);
  await dependencies.database.updateTable('users').set({ createdAt }).execute();
  return users as SeedContext['users'];
}

async function seedVerifications(
  { dependencies }: RunningServer,
  { database, clock, users }: SeedContext,
): Promise<void> {
  for (const [subject, { provider, displayName }] of accounts) {
    if (!provider) continue;
    const isPending = subject.startsWith('provider-pending');
    clock.setTime(isPending ? subHours(new Date(), 7) : subDays(new Date(), HISTORY_DAYS));

    const user = users[subject];
    const uploadDocument = async (heading: string): Promise<string> =>
      user.uploadPhoto(await drawDocument(heading, displayName ?? ''));
    await user.send('POST', '/me/verification', {
      idPhoto: await uploadDocument('ΔΕΛΤΙΟ ΤΑΥΤΟΤΗΤΑΣ'),
      certificatePhotos: [await uploadDocument('ΑΔΕΙΑ ΑΣΚΗΣΗΣ ΕΠΑΓΓΕΛΜΑΤΟΣ')],
    });
    if (isPending) continue;

    const { id } = await database
      .selectFrom('verifications')
      .select('id')
      .where('userId', '=', user.id)
      .executeTakeFirstOrThrow();
    await runInTransaction(dependencies, (unitOfWork) =>
      approveVerification(unitOfWork, users['support-1'].id, id),
    );
  }
}

/** Fills an empty database. The server must leave jobs to the caller, since the clock moves. */
export async function seedDatabase(server: RunningServer, clock: AdjustableClock): Promise<void> {
  const { database } = server.dependencies;
  const context = { database, clock, users: await seedUsers(server) };
  await seedVerifications(server, context);
  for (const scenario of [...pastNeeds, ...otherNeeds, ...featuredNeeds]) {
    await seedNeed(context, scenario);
  }

  clock.setTime(new Date());
  const jobErrors = await runDueJobs(server);
  if (jobErrors.length > 0) throw new Error(`Seeding failed in jobs: ${jobErrors.join('; ')}`);
  await database
    .updateTable('notifications')
    .set({ read: true })
    .where('createdAt', '<', subDays(new Date(), 1))
    .execute();
}
