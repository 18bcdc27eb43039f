import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import type { Account } from '../../dev/accounts.js';

const RETRY_DELAY_MS = 50;
const ATTEMPT_TIMEOUT_MS = 15_000;
const RETRY_TIMEOUT_MS = 90_000;

/** Repeats a request on any instance until it gets a definite answer, as a person would. */
export class RetryingUser {
  static retryCount = 0;
  static internalErrorCount = 0;

  constructor(
    private readonly account: Account,
    private readonly pickPort: () => number,
  ) {}

  get id() {
    return this.account.user.id;
  }

  /** `acceptedStatuses` can include 409, for a change that an unanswered attempt already made. */
  async post(path: string, body: object, acceptedStatuses: number[]) {
    const headers = {
      ...this.createAuthorizationHeader(),
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
    };
    const answer = await this.retry(async (port, signal) => {
      const options = { method: 'POST', headers, body: JSON.stringify(body), signal };
      const response = await fetch(`http://127.0.0.1:${port}${path}`, options);
      if (response.status === 500) RetryingUser.internalErrorCount += 1;
      if (response.status >= 500) throw new Error(`${path} answered ${response.status}`);
      return { status: response.status, body: await response.json() };
    });
    if (!acceptedStatuses.includes(answer.status)) {
      throw new Error(`${path} answered ${JSON.stringify(answer.body)}`);
    }
    return answer.body;
  }

  /** Returns the id in the acknowledgement. */
  sendMessage(needId: string, providerId: string): Promise<string> {
    const payload = { clientMsgId: randomUUID(), needId, providerId, body: 'Καλημέρα' };
    return this.retry(async (port, signal) => {
      const headers = this.createAuthorizationHeader();
      const socket = new WebSocket(`ws://127.0.0.1:${port}/ws`, { headers }).on('error', () => {});
      try {
        await once(socket, 'open', { signal });
        socket.send(JSON.stringify({ type: 'message.send', payload }));
        for await (const [data] of on(socket, 'message', { signal, close: ['close'] })) {
          const frame = JSON.parse(String(data));
          if (frame.type === 'message.ack') return frame.payload.id;
          if (['message.refused', 'error'].includes(frame.type)) break;
        }
        throw new Error('the message was not acknowledged');
      } finally {
        socket.terminate();
      }
    });
  }

  private createAuthorizationHeader() {
    return { Authorization: `Bearer ${this.account.token}` };
  }

  private async retry<Result>(attempt: (port: number, signal: AbortSignal) => Promise<Result>) {
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    for (;;) {
      try {
        return await attempt(this.pickPort(), AbortSignal.timeout(ATTEMPT_TIMEOUT_MS));
      } catch (error) {
        if (Date.now() > deadline) throw error;
        RetryingUser.retryCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }
}
