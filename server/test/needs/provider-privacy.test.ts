import { describe, expect, it } from 'vitest';
import { createOpenNeed, needInput, submitQuote } from '../support/need-factories.js';
import { useTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import { createVerifiedProvider, type TestUser } from '../support/user-factories.js';

const server = useTestServer();

const competitorIdentity = { displayName: 'Άννα Καραλή', phone: '+306944444444' };
const competitorQuoteMessage = 'Έχω τον θερμοσίφωνα στην αποθήκη.';
const competitorChatMessage = 'Μπορώ να έρθω και το Σάββατο.';

// Differs from the providers' base, which their own responses may hold.
const exactLocation = { lat: 35.33127, lng: 25.13893 };
const clientData = [
  needInput.addressText,
  '+306912345678',
  String(exactLocation.lat),
  String(exactLocation.lng),
];

/** The observer is connected throughout, while a competitor undercuts them and chats. */
async function createAuction() {
  const observer = await createVerifiedProvider(server);
  const competitor = await createVerifiedProvider(server, {}, competitorIdentity);
  const observerSocket = await connectSocket(server.port, observer.token);
  const { client, needId } = await createOpenNeed(server, { need: exactLocation });
  observerSocket.send('needs.watch', { needIds: [needId] });
  const observerQuoteId = await submitQuote(server, observer, needId, { amountCents: 25_000 });
  const competitorQuoteId = await submitQuote(server, competitor, needId, {
    amountCents: 21_000,
    message: competitorQuoteMessage,
  });

  const competitorSocket = await connectSocket(server.port, competitor.token);
  competitorSocket.sendMessage(
    { needId, providerId: competitor.id },
    { body: competitorChatMessage },
  );
  await competitorSocket.waitForFrame('message.ack');

  const readResponses = async (provider: TestUser) => {
    const paths = [
      '/needs',
      `/needs/${needId}`,
      '/me/quotes',
      '/me/quote-messages',
      '/me/notifications',
      '/me/threads',
      `/needs/${needId}/threads/${provider.id}`,
      `/needs/${needId}/threads/${provider.id}/messages`,
    ];
    const responses = await Promise.all(paths.map((path) => provider.get(path).expect(200)));
    return responses.map((response) => response.body);
  };

  return {
    needId,
    observer,
    competitor,
    observerQuote: { quoteId: observerQuoteId, expectedAmountCents: 25_000 },
    competitorQuote: { quoteId: competitorQuoteId, expectedAmountCents: 21_000 },
    competitorData: [
      competitor.id,
      competitorQuoteId,
      competitorQuoteMessage,
      competitorChatMessage,
      ...Object.values(competitorIdentity),
    ],
    acceptQuote: (quote: object) => client.post(`/needs/${needId}/accept`, quote).expect(200),
    /** Returns those of `values` that any response or socket frame gave the observer. */
    async findExposedValues(values: string[]) {
      await server.runDueJobs();
      await observerSocket.waitForFrame('need.changed');
      const responses = await readResponses(observer);
      await observerSocket.waitUntilIdle();
      const receivedText = JSON.stringify([responses, observerSocket.frames]);
      return values.filter((value) => receivedText.includes(value));
    },
  };
}

describe("a provider's responses and socket frames", () => {
  it('hold nothing of a competitor while the need is open', async () => {
    const auction = await createAuction();

    expect(await auction.findExposedValues(auction.competitorData)).toEqual([]);
  });

  it('hold nothing of the competitor who won', async () => {
    const auction = await createAuction();

    await auction.acceptQuote(auction.competitorQuote);

    expect(await auction.findExposedValues(auction.competitorData)).toEqual([]);
  });

  it('hold nothing of the competitor who lost', async () => {
    const auction = await createAuction();

    await auction.acceptQuote(auction.observerQuote);

    expect(await auction.findExposedValues(auction.competitorData)).toEqual([]);
  });

  it("hold neither the client's address nor phone while the need is open", async () => {
    const auction = await createAuction();

    expect(await auction.findExposedValues(clientData)).toEqual([]);
  });

  it("hold neither the client's address nor phone after losing", async () => {
    const auction = await createAuction();

    await auction.acceptQuote(auction.competitorQuote);

    expect(await auction.findExposedValues(clientData)).toEqual([]);
  });

  it("hold the client's address and phone after winning", async () => {
    const auction = await createAuction();

    await auction.acceptQuote(auction.observerQuote);

    expect(await auction.findExposedValues(clientData)).toEqual(clientData);
  });
});

describe("a competitor's thread", () => {
  it('answers 404', async () => {
    const { observer, competitor, needId } = await createAuction();

    await observer.get(`/needs/${needId}/threads/${competitor.id}/messages`).expect(404);
  });
});
