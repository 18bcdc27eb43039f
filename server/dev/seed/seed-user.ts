import type { Account } from '../accounts.js';

/** A seeded account that acts through the API, so that seeded data obeys every rule. */
export class SeedUser {
  constructor(
    private readonly apiUrl: string,
    private readonly account: Account,
  ) {}

  get id(): string {
    return this.account.user.id;
  }

  /** Returns the id of the resource in the response, if it has one. */
  async send(method: 'POST' | 'PUT', path: string, body: object = {}): Promise<string> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.account.token}`,
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Seeding failed at ${method} ${path}: ${text}`);
    return (JSON.parse(text || '{}') as { id?: string }).id ?? '';
  }

  uploadPhoto(image: Buffer): Promise<string> {
    const form = new FormData();
    form.append('photo', new Blob([new Uint8Array(image)]), 'photo.jpg');
    return this.send('POST', '/photos', form);
  }
}
