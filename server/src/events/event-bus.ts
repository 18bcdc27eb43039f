import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { packEvents } from './payloads.js';
import type { ServerEvent } from './server-event.js';

const CHANNEL = 'timio_events';
// NOTIFY serialises commits, so events are collected briefly and sent together.
const BATCH_DELAY_MS = 10;
const RECONNECT_DELAY_MS = 500;
const QUERY_TIMEOUT_MS = 10_000;

export interface EventSubscriber {
  handleEvents(events: ServerEvent[]): void;
  /** The bus was not listening for a while, so events may have been missed. */
  handleGap(): void;
}

export interface EventBus {
  /** Delivers `event` to the subscribers of every instance, this one included. */
  publish(event: ServerEvent): void;
  subscribe(subscriber: EventSubscriber): void;
  stop(): Promise<void>;
}

class PostgresEventBus implements EventBus {
  private readonly subscribers: EventSubscriber[] = [];
  private readonly stopController = new AbortController();
  private readonly listening: Promise<void>;
  private pendingEvents: ServerEvent[] = [];
  private client: pg.Client | undefined;
  private flushing: Promise<void> | undefined;
  private connecting: Promise<unknown> | undefined;

  constructor(
    private readonly clientConfig: pg.ClientConfig,
    private readonly logger: Logger,
  ) {
    this.listening = this.listenUntilStopped();
  }

  publish(event: ServerEvent): void {
    this.pendingEvents.push(event);
    this.startFlush();
  }

  subscribe(subscriber: EventSubscriber): void {
    this.subscribers.push(subscriber);
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    await this.connecting;
    await this.flushing;
    await this.client?.end();
    await this.listening;
  }

  private async listenUntilStopped(): Promise<void> {
    const { signal } = this.stopController;
    while (!signal.aborted) {
      const client = new pg.Client(this.clientConfig);
      const ended = new Promise((resolve) => client.once('end', resolve));
      this.connecting = this.connectClient(client);
      await this.connecting;
      if (this.client) await ended;
      this.client = undefined;
      await sleep(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private async connectClient(client: pg.Client): Promise<void> {
    client.on('error', (error) => this.discardClient(client, error));
    client.on('notification', ({ payload = '[]' }) => {
      const events = JSON.parse(payload) as ServerEvent[];
      for (const subscriber of this.subscribers) subscriber.handleEvents(events);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      return this.discardClient(client, error);
    }
    this.client = client;
    for (const subscriber of this.subscribers) subscriber.handleGap();
    this.startFlush();
  }

  private discardClient(client: pg.Client, error: unknown): void {
    this.logger.warn({ err: error }, 'event bus connection failed');
    if (this.client === client) this.client = undefined;
    void client.end();
  }

  private startFlush(): void {
    if (this.client && this.pendingEvents.length > 0) this.flushing ??= this.flushEvents();
  }

  /** Events that cannot be sent stay pending until the next connection. */
  private async flushEvents(): Promise<void> {
    do {
      await sleep(BATCH_DELAY_MS);
      const { client, pendingEvents: events } = this;
      if (!client) break;
      this.pendingEvents = [];
      try {
        await client.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
          CHANNEL,
          packEvents(events),
        ]);
      } catch (error) {
        this.pendingEvents = events.concat(this.pendingEvents);
        this.discardClient(client, error);
      }
    } while (this.pendingEvents.length > 0);
    this.flushing = undefined;
  }
}

/** The bus holds a connection of its own, with the settings of `pool`, and restores it when lost. */
export function createEventBus(pool: pg.Pool, logger: Logger): EventBus {
  return new PostgresEventBus(
    {
      ...pool.options,
      application_name: CHANNEL,
      query_timeout: QUERY_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: QUERY_TIMEOUT_MS,
    },
    logger,
  );
}
