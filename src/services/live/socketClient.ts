import type { Socket } from '../../adapters/socket';
import type { Schemas } from '../apiTypes';
import { getBackoffDelayMs } from './backoff';

export type ClientFrame = Schemas['ClientFrame'];
export type ServerFrame = Schemas['ServerFrame'];
export type SocketEvent = ServerFrame | { type: 'connected' } | { type: 'disconnected' };

type Timer = ReturnType<typeof setTimeout>;

export const heartbeatIntervalMs = 25_000;
export const responseTimeoutMs = 8_000;

/** Keeps one socket open between start and stop, and replaces it when it fails or stops responding. */
export class SocketClient {
  isConnected = false;
  private readonly listeners = new Set<(event: SocketEvent) => void>();
  private socket: Socket | undefined;
  private isStarted = false;
  private failureCount = 0;
  /** Runs the next step: a reconnect, a ping, or a response timeout. */
  private timer: Timer | undefined;

  constructor(
    private readonly createSocket: () => Socket,
    /** A refused token looks like any other failure here, so the owner has to check over HTTP. */
    private readonly onConnectionLost: () => void,
  ) {}

  subscribe = (listener: (event: SocketEvent) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Connects without waiting for the backoff. A socket that looks open has to answer a ping. */
  start(): void {
    this.isStarted = true;
    if (this.isConnected) this.sendPing();
    else if (!this.socket) this.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.failureCount = 0;
    this.disconnect();
  }

  /** Does nothing while disconnected. */
  send(frame: ClientFrame): void {
    if (this.isConnected) this.socket?.send(JSON.stringify(frame));
  }

  private connect(): void {
    const socket = this.createSocket();
    this.socket = socket;
    this.schedule(() => this.handleFailure(), responseTimeoutMs);
    socket.onopen = () => {
      this.isConnected = true;
      this.schedule(() => this.sendPing(), heartbeatIntervalMs);
      this.emit({ type: 'connected' });
    };
    socket.onmessage = ({ data }) => {
      // Not reset on open, so that the backoff also applies to a server that accepts and then closes.
      this.failureCount = 0;
      this.schedule(() => this.sendPing(), heartbeatIntervalMs);
      this.emit(JSON.parse(String(data)) as ServerFrame);
    };
    socket.onclose = () => this.handleFailure();
  }

  private sendPing(): void {
    this.schedule(() => this.handleFailure(), responseTimeoutMs);
    this.send({ type: 'ping', payload: {} });
  }

  private handleFailure(): void {
    this.disconnect();
    if (!this.isStarted) return;
    this.schedule(() => this.connect(), getBackoffDelayMs(this.failureCount));
    this.failureCount += 1;
    this.onConnectionLost();
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    const { socket, isConnected: wasConnected } = this;
    this.socket = undefined;
    this.isConnected = false;
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    }
    if (wasConnected) this.emit({ type: 'disconnected' });
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private emit(event: SocketEvent): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
