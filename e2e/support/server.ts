import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { create as createAxios, type AxiosInstance } from 'axios';

import { createApiClient, type ApiClient } from '../../src/services/apiClient';
import type { Schemas, User } from '../../src/services/apiTypes';

export interface AccountInput {
  displayName?: string | null;
  phone?: string | null;
  isAgent?: boolean;
  suspensionReason?: string;
  /** Defaults to a verified technical provider in Heraklion, with a radius of 30 km. */
  provider?: {
    categories?: Schemas['Category'][];
    bio?: string;
    baseLat?: number;
    baseLng?: number;
    radiusKm?: number;
    verification?: 'none' | 'pending' | 'verified' | 'rejected';
  };
}

export interface Account {
  id: string;
  authSubject: string;
  token: string;
  user: User;
  api: ApiClient;
}

type PaymentBehavior = 'succeed' | 'decline' | 'timeout' | 'charge_then_timeout' | 'stay_pending';

/** The real server on a temporary database, with the controls of its stand-ins. */
export class TestServer {
  readonly url: string;
  private readonly http: AxiosInstance;
  private locale: User['locale'] = 'en';

  constructor(readonly port: number) {
    this.url = `http://localhost:${port}`;
    this.http = createAxios({ baseURL: `${this.url}/dev` });
  }

  /** Empties the database. Accounts created from now on use `locale`. */
  async reset(locale: User['locale']): Promise<void> {
    this.locale = locale;
    await this.http.post('/reset');
  }

  async createAccount(input: AccountInput = {}): Promise<Account> {
    const { data } = await this.http.post<Omit<Account, 'id' | 'api'>>('/accounts', {
      locale: this.locale,
      ...input,
    });
    const api = createApiClient({ baseUrl: this.url, token: data.token });
    return { ...data, id: data.user.id, api };
  }

  createProvider(input: AccountInput = {}): Promise<Account> {
    const defaults = { displayName: 'Νίκος Παππάς', phone: '+306987654321', provider: {} };
    return this.createAccount({ ...defaults, ...input });
  }

  /** Loads the sample data of `npm run dev`. */
  async seed(): Promise<void> {
    await this.http.post('/seed');
  }

  /** Signs in as a seeded account, such as `client-1`. */
  async signIn(authSubject: string): Promise<Account> {
    const { data: body } = await this.http.post<{ idToken: string }>('/id-token', {
      subject: authSubject,
    });
    const { token } = await createApiClient({ baseUrl: this.url }).post('/auth/google', { body });
    const api = createApiClient({ baseUrl: this.url, token });
    const user = await api.patch('/me', { body: { locale: this.locale } });
    return { id: user.id, authSubject, token, user, api };
  }

  async setPaymentBehavior(behavior: PaymentBehavior): Promise<void> {
    await this.http.put('/payment-gateway', { behavior });
  }

  /** Moves the server's clock only. Negative hours let a test create history. */
  async advanceClock(hours: number): Promise<void> {
    await this.http.post('/clock', { hours });
  }

  async runDueJobs(): Promise<void> {
    const { data: errors } = await this.http.post<string[]>('/due-jobs');
    if (errors.length > 0) throw new Error(`Jobs failed: ${errors.join('; ')}`);
  }

  listPushes(): Promise<{ userId: string; kind: string; needId: string | null }[]> {
    return this.listItems('/pushes');
  }

  listCharges(): Promise<{ needId: string; amountCents: number; status: string }[]> {
    return this.listItems('/charges');
  }

  private async listItems<Item>(path: string): Promise<Item[]> {
    return (await this.http.get<{ items: Item[] }>(path)).data.items;
  }
}

export async function startTestServer(): Promise<{ server: TestServer; stop(): Promise<void> }> {
  const serverProcess = fork('dev/e2e-main.ts', {
    cwd: join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  const exit = once(serverProcess, 'exit');
  const port = await new Promise<number>((resolve, reject) => {
    serverProcess.once('message', resolve);
    void exit.then(([code]) => reject(new Error(`The server exited with code ${code}`)));
  });
  return {
    server: new TestServer(port),
    async stop() {
      serverProcess.disconnect();
      await exit;
    },
  };
}
