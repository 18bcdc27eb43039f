import { randomUUID } from 'expo-crypto';

import { getAccountStorageKey } from '../accountStorage';
import type { ProblemCode, Schemas } from '../apiTypes';
import { readJson, writeJson } from '../jsonStorage';
import { getBackoffDelayMs } from './backoff';
import type { ServerFrame, SocketClient, SocketEvent } from './socketClient';

export type Message = Schemas['Message'];
export type ThreadKey = Pick<Message, 'needId' | 'providerId'>;

export interface QueuedMessage extends ThreadKey {
  clientMsgId: string;
  body: string;
  queuedAt: string;
  /** Why the server refused it. A refused message waits until the user retries or removes it. */
  refusalCode?: ProblemCode;
}

type Payload<Type> = Extract<ServerFrame, { type: Type }>['payload'];

export const ackTimeoutMs = 5_000;
const transientCodes: ProblemCode[] = ['rate_limited', 'service_unavailable', 'internal_error'];

/**
 * One user's unsent messages, kept in AsyncStorage. The next one is sent only after the server has
 * answered the previous one, which keeps their order; the server drops repeats by clientMsgId.
 */
export class ChatQueue {
  private messages: QueuedMessage[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly storageKey: string;
  private isRunning = false;
  private attemptCount = 0;
  /** Set while the first message awaits its answer or its next attempt. */
  private resendTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly userId: string,
    private readonly socket: SocketClient,
    private readonly onSent: (message: Message) => void,
  ) {
    this.storageKey = getAccountStorageKey(userId, 'chatQueue');
  }

  /** Loads the stored messages and sends them, until the returned function is called. */
  start(): () => void {
    let isStopped = false;
    const unsubscribe = this.socket.subscribe((event) => this.handleEvent(event));
    void readJson<QueuedMessage[]>(this.storageKey).then((stored) => {
      if (isStopped) return;
      const earlier = (stored ?? []).filter(({ clientMsgId }) => !this.findMessage(clientMsgId));
      this.isRunning = true;
      this.setMessages([...earlier, ...this.messages]);
    });
    return () => {
      isStopped = true;
      this.isRunning = false;
      this.resetAttempts();
      unsubscribe();
    };
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getMessages = (): QueuedMessage[] => this.messages;

  enqueueMessage({ needId, providerId }: ThreadKey, body: string): void {
    const queuedAt = new Date().toISOString();
    const message = { needId, providerId, body, queuedAt, clientMsgId: randomUUID() };
    this.setMessages([...this.messages, message]);
  }

  /** Moves a refused message to the end of the queue. */
  retryMessage(clientMsgId: string): void {
    const message = this.findMessage(clientMsgId);
    if (!message) return;
    const retried = { ...message, refusalCode: undefined, queuedAt: new Date().toISOString() };
    this.setMessages([...this.messages.filter((other) => other !== message), retried]);
  }

  removeMessage(clientMsgId: string): void {
    this.setMessages(this.messages.filter((message) => message.clientMsgId !== clientMsgId));
  }

  private findMessage(clientMsgId: string): QueuedMessage | undefined {
    return this.messages.find((message) => message.clientMsgId === clientMsgId);
  }

  private handleEvent(event: SocketEvent): void {
    if (event.type === 'message.ack') this.handleAck(event.payload);
    if (event.type === 'message.refused') this.handleRefusal(event.payload);
    if (event.type === 'disconnected') this.resetAttempts();
    if (event.type === 'connected') this.sendNextMessage();
  }

  private handleAck(ack: Payload<'message.ack'>): void {
    const message = this.findMessage(ack.clientMsgId);
    if (!message) return;
    const { needId, providerId, body } = message;
    const senderId = this.userId;
    this.onSent({ ...ack, needId, providerId, body, senderId, isHidden: false, readAt: null });
    this.resetAttempts();
    this.removeMessage(ack.clientMsgId);
  }

  private handleRefusal(refusal: Payload<'message.refused'>): void {
    const message = this.findMessage(refusal.clientMsgId);
    if (!message || message.refusalCode) return;
    if (transientCodes.includes(refusal.code)) {
      this.scheduleResend((refusal.retryAfterSeconds ?? 0) * 1000);
      return;
    }
    this.resetAttempts();
    const refused = { ...message, refusalCode: refusal.code };
    this.setMessages(this.messages.map((other) => (other === message ? refused : other)));
  }

  private setMessages(messages: QueuedMessage[]): void {
    this.messages = messages;
    // If storage is full the messages are still sent from memory.
    if (this.isRunning) writeJson(this.storageKey, messages).catch(() => undefined);
    for (const listener of this.listeners) listener();
    this.sendNextMessage();
  }

  private sendNextMessage(): void {
    const message = this.messages.find(({ refusalCode }) => !refusalCode);
    if (!message || !this.isRunning || !this.socket.isConnected || this.resendTimer) return;
    const { clientMsgId, needId, providerId, body } = message;
    this.scheduleResend(ackTimeoutMs);
    this.socket.send({ type: 'message.send', payload: { clientMsgId, needId, providerId, body } });
  }

  private scheduleResend(minDelayMs: number): void {
    clearTimeout(this.resendTimer);
    this.resendTimer = setTimeout(
      () => {
        this.resendTimer = undefined;
        this.attemptCount += 1;
        this.sendNextMessage();
      },
      minDelayMs + getBackoffDelayMs(this.attemptCount),
    );
  }

  private resetAttempts(): void {
    clearTimeout(this.resendTimer);
    this.resendTimer = undefined;
    this.attemptCount = 0;
  }
}
