/** What instances tell each other after a commit. An event holds ids only. */
export type ServerEvent =
  /** The need, or one of its quotes, payments, reviews, visits or disputes, changed. */
  | { type: 'need.changed'; needId: string }
  /** The user's account, provider profile, verification, blocks or counterparties changed. */
  | { type: 'user.changed'; userId: string }
  | { type: 'notifications.changed'; userId: string }
  /** Without `authTokenId`, every token of the user was revoked. */
  | { type: 'tokens.revoked'; userId: string; authTokenId?: string }
  /** `connectionId` is the socket that sent it, which gets an ack instead. */
  | { type: 'message.stored'; messageId: string; userIds: string[]; connectionId: string }
  | {
      type: 'thread.read';
      needId: string;
      providerId: string;
      readerId: string;
      senderId: string;
      sequence: number;
      readAt: string;
    };
