import { expect, it } from 'vitest';
import { createDevPageRouter } from '../../dev/backoffice-page.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ middleware: [createDevPageRouter()] });

it("serves the page at a case's URL", async () => {
  await server.anonymous.get('/backoffice/disputes/1').expect(200).expect('Content-Type', /html/);
});

it("allows only its own scripts and Google's sign-in", async () => {
  const response = await server.anonymous.get('/backoffice/');

  expect(response.get('Content-Security-Policy')?.split(';')).toContain(
    "script-src 'self' https://accounts.google.com/gsi/client",
  );
});

it('forbids framing the page', async () => {
  await server.anonymous
    .get('/backoffice/')
    .expect('Content-Security-Policy', /frame-ancestors 'none'/);
});

it.each(['/backoffice/api/unknown', '/backoffice/assets/unknown.js'])(
  'answers 404 for %s',
  async (path) => {
    await server.anonymous.get(path).expect(404);
  },
);
