import type { Socket } from '../src/adapters/socket';
import type { Message } from '../src/services/live/chatQueue';
import type { ClientFrame, ServerFrame } from '../src/services/live/socketClient';
import { threadKey } from './chatFactories';
import { createUser } from './factories';

type SendPayload = Extract<ClientFrame, { type: 'message.send' }>['payload'];
type Refusal = Omit<
  Extract<ServerFrame, { type: 'message.refused' }>['payload'],
  'clientMsgId' | 'detail'
>;

/** What happens to one message.send frame instead of a normal ack. */
export type Fault = 'loseFrame' | 'loseAck' | 'closeBeforeStoring' | 'closeAfterStoring' | Refusal;

/** An in-memory WebSocket server for one user and one thread. */
export class FakeChatServer {
  readonly messages: Message[] = [];
  readonly receivedFrames: ClientFrame[] = [];
  readonly sockets = new Set<Socket>();
  connectionAttemptCount = 0;
  acceptsConnections = true;
  answersPings = true;
  getFault: (payload: SendPayload) => Fault | undefined = () => undefined;

  /** schedule runs each step of the server. Screen tests pass one that wraps it in act(). */
  constructor(private readonly schedule: (step: () => void) => void = (step) => setTimeout(step)) {}

  createSocket = (): Socket => {
    this.connectionAttemptCount += 1;
    const socket: Socket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      send: (data) => this.schedule(() => this.handleFrame(JSON.parse(String(data)))),
      close: () => this.sockets.delete(socket),
    };
    this.schedule(() => {
      if (this.acceptsConnections) this.sockets.add(socket);
      emitEvent(this.acceptsConnections ? socket.onopen : socket.onclose);
    });
    return socket;
  };

  sendFrame(frame: ServerFrame): void {
    const data = JSON.stringify(frame);
    for (const socket of this.sockets) this.schedule(() => emitEvent(socket.onmessage, { data }));
  }

  closeSockets(): void {
    for (const socket of this.sockets) this.schedule(() => emitEvent(socket.onclose));
    this.sockets.clear();
  }

  /** Stores a message, from the other party by default, without announcing it. */
  storeMessage(body: string, fields: Partial<Message> = {}): Message {
    const sequence = this.messages.length + 1;
    const message: Message = {
      ...threadKey,
      id: `message-${sequence}`,
      clientMsgId: `client-message-${sequence}`,
      senderId: threadKey.providerId,
      sentAt: new Date().toISOString(),
      isHidden: false,
      readAt: null,
      sequence,
      body,
      ...fields,
    };
    this.messages.push(message);
    return message;
  }

  deliverMessage(body: string): void {
    this.sendFrame({ type: 'message.new', payload: this.storeMessage(body) });
  }

  listBodies(): string[] {
    return this.messages.map(({ body }) => body);
  }

  /** Answers as the history route does. */
  getPage(
    cursor: string | undefined,
    limit: number,
  ): { items: Message[]; nextCursor: string | null } {
    const end = cursor ? Number(cursor) : this.messages.length;
    const start = Math.max(0, end - limit);
    return {
      items: this.messages.slice(start, end).reverse(),
      nextCursor: start ? `${start}` : null,
    };
  }

  private handleFrame(frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    if (frame.type === 'message.send') this.handleSend(frame.payload);
    if (frame.type === 'ping' && this.answersPings) this.sendFrame({ type: 'pong', payload: {} });
  }

  private handleSend(payload: SendPayload): void {
    const { clientMsgId, body } = payload;
    const fault = this.getFault(payload);
    if (fault === 'loseFrame') return;
    if (fault === 'closeBeforeStoring') return this.closeSockets();
    if (typeof fault === 'object') {
      return this.sendFrame({
        type: 'message.refused',
        payload: { ...fault, clientMsgId, detail: '' },
      });
    }

    const { id, sequence, sentAt } =
      this.messages.find((message) => message.clientMsgId === clientMsgId) ??
      this.storeMessage(body, { clientMsgId, senderId: createUser().id });
    if (fault === 'closeAfterStoring') this.closeSockets();
    if (!fault)
      this.sendFrame({ type: 'message.ack', payload: { clientMsgId, id, sequence, sentAt } });
  }
}

function emitEvent(handler: unknown, event: object = {}): void {
  if (typeof handler === 'function') handler(event);
}
