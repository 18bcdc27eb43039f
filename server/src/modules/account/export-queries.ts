import type { Database } from '../../database/database.js';

type ExportRow = Record<string, unknown>;
type ExportQuery = (database: Database, userId: string) => { execute(): Promise<ExportRow[]> };

export function findExportedAccount(database: Database, userId: string): Promise<ExportRow> {
  return database
    .selectFrom('users')
    .select([
      'id',
      'authSubject as googleAccountId',
      'displayName',
      'phone',
      'locale',
      'suspensionReason',
      'deletionRequestedAt',
      'createdAt',
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** One query a section. None returns another user's name, contact details or private text. */
export const exportQueries: Record<string, ExportQuery> = {
  providerProfile: (database, userId) =>
    database
      .selectFrom('providerProfiles')
      .select([
        'categories',
        'bio',
        'baseLat',
        'baseLng',
        'radiusKm',
        'verification',
        'completedCount',
      ])
      .where('userId', '=', userId),
  needs: (database, userId) =>
    database
      .selectFrom('needs')
      .select(['id', 'title', 'description', 'category', 'addressText', 'lat', 'lng', 'status'])
      .select(['budgetCents', 'awardedAmountCents', 'deadline', 'createdAt'])
      .where('clientId', '=', userId)
      .orderBy('createdAt'),
  quotes: (database, userId) =>
    database
      .selectFrom('quotes')
      .select(['needId', 'amountCents', 'message', 'startDate', 'status', 'boosted', 'createdAt'])
      .where('providerId', '=', userId)
      .orderBy('createdAt'),
  messages: (database, userId) =>
    database
      .selectFrom('messages')
      .select(['needId', 'body', 'sentAt'])
      .where('senderId', '=', userId)
      .orderBy('sentAt'),
  visits: (database, userId) =>
    database
      .selectFrom('visits')
      .innerJoin('needs', 'needs.id', 'visits.needId')
      .select(['needId', 'scheduledAt', 'confirmedAt'])
      .where((builder) =>
        builder.or([builder('clientId', '=', userId), builder('awardedProviderId', '=', userId)]),
      )
      .orderBy('scheduledAt'),
  payments: (database, userId) =>
    database
      .selectFrom('payments')
      .innerJoin('needs', 'needs.id', 'payments.needId')
      .select(['needId', 'amountCents', 'payments.status', 'payments.createdAt'])
      .where((builder) =>
        builder.or([
          builder('clientId', '=', userId),
          builder.and([
            builder('awardedProviderId', '=', userId),
            builder('payments.status', '=', 'succeeded'),
          ]),
        ]),
      )
      .orderBy('payments.createdAt'),
  purchases: (database, userId) =>
    database
      .selectFrom('purchases')
      .select(['amountCents', 'status', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
  reviewsWritten: (database, userId) =>
    database
      .selectFrom('reviews')
      .select(['needId', 'stars', 'text', 'createdAt'])
      .where('authorId', '=', userId)
      .orderBy('createdAt'),
  reviewsReceived: (database, userId) =>
    database
      .selectFrom('reviews')
      .select(['needId', 'targetRole', 'stars', 'text', 'createdAt'])
      .where('targetId', '=', userId)
      .where('hiddenReason', 'is', null)
      .orderBy('createdAt'),
  disputes: (database, userId) =>
    database
      .selectFrom('disputes')
      .select(['id', 'needId', 'reason', 'status', 'createdAt'])
      .where('openedBy', '=', userId)
      .orderBy('createdAt'),
  disputeStatements: (database, userId) =>
    database
      .selectFrom('disputeEvents')
      .select(['disputeId', 'kind', 'text', 'createdAt'])
      .where('actorId', '=', userId)
      .where('kind', 'in', ['opened', 'replied'])
      .orderBy('id'),
  verifications: (database, userId) =>
    database
      .selectFrom('verifications')
      .select(['status', 'reason', 'createdAt', 'decidedAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
  reports: (database, userId) =>
    database
      .selectFrom('reports')
      .select(['targetType', 'reason', 'description', 'status', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt'),
  blocks: (database, userId) =>
    database
      .selectFrom('blocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', userId)
      .orderBy('createdAt'),
  photos: (database, userId) =>
    database
      .selectFrom('photos')
      .select(['id', 'createdAt'])
      .where('ownerId', '=', userId)
      .orderBy('createdAt'),
  pushTokens: (database, userId) =>
    database.selectFrom('pushTokens').select('token').where('userId', '=', userId),
  mutedNotifications: (database, userId) =>
    database
      .selectFrom('mutedNotificationGroups')
      .select('notificationGroup')
      .where('userId', '=', userId),
  notifications: (database, userId) =>
    database
      .selectFrom('notifications')
      .select(['kind', 'needId', 'note', 'read', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
};
