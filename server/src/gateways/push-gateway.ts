import type { NotificationKind } from '../database/generated/schema.js';

export type PushKind = NotificationKind | 'message';

export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string, kind: PushKind, needId: string | null): Promise<void>;
}
