import type { Page, Route, WebSocketRoute } from '@playwright/test';

/** Controls what reaches the API from one page. The app itself still loads, as on a phone. */
export class Network {
  private isOffline = false;
  private readonly sockets = new Set<WebSocketRoute>();

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Call it before the page loads. */
  async interceptSockets(): Promise<void> {
    await this.page.routeWebSocket(/./, async (socket) => {
      // Metro's sockets stay unconnected, so that a saved file cannot reload the page under test.
      if (new URL(socket.url()).port !== new URL(this.apiUrl).port) return;
      if (this.isOffline) return socket.close();
      this.sockets.add(socket).add(socket.connectToServer());
    });
  }

  async goOffline(): Promise<void> {
    this.isOffline = true;
    await this.routeRequests(/./, (route) => route.abort('internetdisconnected'));
    await Promise.all([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
    await this.announceConnectionChange();
  }

  /** Also ends `stallRequests` and `failRequests`. */
  async goOnline(): Promise<void> {
    this.isOffline = false;
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.announceConnectionChange();
  }

  async stallRequests(pathPattern: RegExp): Promise<void> {
    await this.routeRequests(pathPattern, () => undefined);
  }

  async failRequests(pathPattern: RegExp): Promise<void> {
    await this.routeRequests(pathPattern, (route) =>
      route.fulfill({
        status: 500,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { status: 500, code: 'internal_error', detail: 'injected failure' },
      }),
    );
  }

  // NetInfo listens for this event in Chromium, and the app then probes the server again.
  private async announceConnectionChange(): Promise<void> {
    await this.page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
  }

  private async routeRequests(
    pathPattern: RegExp,
    handler: (route: Route) => unknown,
  ): Promise<void> {
    await this.page.route(
      (url) => url.origin === this.apiUrl && pathPattern.test(url.pathname),
      handler,
    );
  }
}
