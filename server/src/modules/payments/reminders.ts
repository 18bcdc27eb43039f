import { runInTransaction } from '../../database/unit-of-work.js';
import type { Dependencies } from '../../dependencies.js';
import { lockNeed } from '../needs/transition-queries.js';
import { notifyUsers } from '../notifications/notify.js';
import { hasNotificationSince } from '../notifications/queries.js';

export async function remindClientToPay(
  dependencies: Dependencies,
  { needId, dueAt }: { needId: string; dueAt: string },
): Promise<void> {
  // Without a gateway the client has no way to act on a reminder.
  if (!dependencies.paymentGateway) return;
  await runInTransaction(dependencies, async (unitOfWork) => {
    const need = await lockNeed(unitOfWork.database, needId);
    if (need?.status !== 'completed') return;
    const content = { kind: 'payment_reminder', needId } as const;
    const reminder = { ...content, userId: need.clientId };
    if (await hasNotificationSince(unitOfWork.database, reminder, new Date(dueAt))) return;
    await notifyUsers(unitOfWork, [need.clientId], content);
  });
}
