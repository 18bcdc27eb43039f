import type { PushGateway, PushKind } from '../src/gateways/push-gateway.js';

export interface RecordedPush {
  userId: string;
  kind: PushKind;
  needId: string | null;
}

export class FakePushGateway implements PushGateway {
  readonly tokens = new Set<string>();
  readonly sends: RecordedPush[] = [];

  async register(token: string): Promise<void> {
    this.tokens.add(token);
  }

  async send(userId: string, kind: PushKind, needId: string | null): Promise<void> {
    this.sends.push({ userId, kind, needId });
  }

  reset(): void {
    this.tokens.clear();
    this.sends.length = 0;
  }
}
