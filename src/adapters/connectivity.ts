import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports whether healthUrl answers, until the returned function is called. */
  subscribe: (healthUrl: string, listener: (isOnline: boolean) => void) => () => void;
  /** Probes healthUrl now instead of at the next interval. */
  refresh: () => void;
}

export const probeTimeoutMs = 10_000;
const onlineProbeIntervalMs = 60_000;
const offlineProbeIntervalMs = 3_000;

/** Requests healthUrl at intervals, one request at a time. */
class HealthProbe {
  private request: AbortController | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly healthUrl: string,
    private readonly listener: (isOnline: boolean) => void,
  ) {}

  /** Does nothing while a request is in flight. */
  async start(): Promise<void> {
    if (this.request) return;
    const request = new AbortController();
    this.request = request;
    this.schedule(() => request.abort(), probeTimeoutMs);

    const isOnline = await fetch(this.healthUrl, { method: 'HEAD', signal: request.signal }).then(
      (response) => response.ok,
      () => false,
    );
    if (this.request !== request) return;

    this.request = null;
    this.schedule(
      () => void this.start(),
      isOnline ? onlineProbeIntervalMs : offlineProbeIntervalMs,
    );
    this.listener(isOnline);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.request?.abort();
    this.request = null;
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}

/**
 * NetInfo only reports changes of network. Its own probe is off, because on Android each refresh
 * overwrites that probe's result with the system's, which says nothing about our server.
 */
export function createNativeConnectivity(): Connectivity {
  let activeProbe: HealthProbe | null = null;

  return {
    subscribe: (healthUrl, listener) => {
      const probe = new HealthProbe(healthUrl, listener);
      activeProbe = probe;
      NetInfo.configure({ reachabilityShouldRun: () => false });
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
        probe.stop();
        if (isConnected === false) listener(false);
        else void probe.start();
      });
      return () => {
        unsubscribe();
        probe.stop();
        activeProbe = null;
      };
    },
    refresh: () => void activeProbe?.start(),
  };
}
