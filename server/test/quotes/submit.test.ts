import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createAwardedNeed,
  createOpenNeed,
  createQuotedNeed,
  createQuoteInput,
} from '../support/need-factories.js';
import { listNotificationKinds } from '../support/notification-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

async function postQuote(provider: TestUser, needId: string, fields: object = {}) {
  return (await provider.post(`/needs/${needId}/quotes`, createQuoteInput(server, fields))).body;
}

async function quoteOnNewNeed(fields: object = {}, provider?: TestUser) {
  const { needId } = await createOpenNeed(server);
  return postQuote(provider ?? (await createVerifiedProvider(server)), needId, fields);
}

describe('POST /needs/{id}/quotes', () => {
  it.each([100, 30_000])('accepts %i cents on a budget of 30,000', async (amountCents) => {
    expect(await quoteOnNewNeed({ amountCents })).toMatchObject({ amountCents, status: 'active' });
  });

  it('rejects a quote above the budget', async () => {
    expect((await quoteOnNewNeed({ amountCents: 30_001 })).code).toBe('quote_above_budget');
  });

  it.each([
    ['amountCents', 99],
    ['amountCents', 150.5],
    ['message', 'α'.repeat(1001)],
    ['message', 'a\0b'],
    ['startDate', '2099-02-30'],
  ])('rejects an invalid %s (%#)', async (field, value) => {
    expect(await quoteOnNewNeed({ [field]: value })).toMatchObject({ errors: [{ field }] });
  });

  it('stores markup and wildcards as text', async () => {
    const message = `<script> % _ ' {{name}}`;

    expect(await quoteOnNewNeed({ message })).toMatchObject({ message });
  });

  it('notifies the client', async () => {
    const { client } = await createQuotedNeed(server);

    expect(await listNotificationKinds(server, client)).toEqual(['new_quote']);
  });

  it('opens the chat thread', async () => {
    const { client, provider, needId } = await createQuotedNeed(server);

    await client.get(`/needs/${needId}/threads/${provider.id}/messages`).expect(200);
  });

  it.each(['none', 'pending', 'rejected'] as const)(
    'rejects a provider whose verification is %s',
    async (verification) => {
      const provider = await createVerifiedProvider(server, { verification });

      expect((await quoteOnNewNeed({}, provider)).code).toBe('provider_not_verified');
    },
  );

  it('rejects a user who is not a provider', async () => {
    const user = await createUser(server);

    expect((await quoteOnNewNeed({}, user)).code).toBe('provider_profile_required');
  });

  it('rejects a suspended provider', async () => {
    const provider = await createVerifiedProvider(server, {}, { suspensionReason: 'Spam' });

    expect((await quoteOnNewNeed({}, provider)).code).toBe('account_suspended');
  });

  it("rejects a quote on the provider's own need", async () => {
    const provider = await createVerifiedProvider(server);
    const { needId } = await createOpenNeed(server, { client: provider });

    expect((await postQuote(provider, needId)).code).toBe('own_need');
  });

  it('answers 404 to a provider whom the client has blocked', async () => {
    const { client, needId } = await createOpenNeed(server);
    const provider = await createVerifiedProvider(server);
    await client.put(`/me/blocks/${provider.id}`);

    expect((await postQuote(provider, needId)).status).toBe(404);
  });

  it('rejects a quote past the deadline before the expiry job has run', async () => {
    const { needId } = await createOpenNeed(server, { need: { deadlineDays: 1 } });
    const provider = await createVerifiedProvider(server);
    server.clock.advanceTime({ hours: 26 });

    expect((await postQuote(provider, needId)).code).toBe('need_not_open');
  });

  it('rejects a quote on an awarded need', async () => {
    const { needId } = await createAwardedNeed(server);
    const provider = await createVerifiedProvider(server);

    expect((await postQuote(provider, needId)).code).toBe('need_not_open');
  });

  it('stores one of 10 simultaneous quotes by one provider', async () => {
    const { needId } = await createOpenNeed(server);
    const provider = await createVerifiedProvider(server);

    const results = await Promise.all(
      Array.from({ length: 10 }, () => postQuote(provider, needId)),
    );

    expect(results.filter((result) => result.code === 'quote_exists')).toHaveLength(9);
  });

  it('accepts a new quote after a withdrawal', async () => {
    const { provider, needId, quoteId } = await createQuotedNeed(server);
    await provider.post(`/quotes/${quoteId}/withdraw`).expect(200);

    expect((await postQuote(provider, needId)).status).toBe('active');
  });

  it('accepts a body without a message', async () => {
    expect(await quoteOnNewNeed({ message: undefined })).toMatchObject({ message: '' });
  });
});

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a start date at 00:30 in Athens, on a server in %s',
  (timeZone) => {
    afterEach(() => vi.unstubAllEnvs());

    function quoteAfterMidnight(startDate: string) {
      vi.stubEnv('TZ', timeZone);
      server.clock.setTime(new Date('2030-07-15T00:30:00+03:00'));
      return quoteOnNewNeed({ startDate });
    }

    it('comes back unchanged when it is today', async () => {
      expect((await quoteAfterMidnight('2030-07-15')).startDate).toBe('2030-07-15');
    });

    it('is rejected when it is yesterday', async () => {
      expect((await quoteAfterMidnight('2030-07-14')).code).toBe('date_in_past');
    });

    it('is rejected when it is over a year away', async () => {
      expect((await quoteAfterMidnight('2031-07-16')).code).toBe('date_too_far');
    });
  },
);
