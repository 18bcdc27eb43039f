import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({
  environment: { OPERATOR_NAME: 'Timio <Hellas> & Co', OPERATOR_EMAIL: 'privacy@example.com' },
});

describe('GET /account-deletion', () => {
  it('explains deletion in both languages without sign-in', async () => {
    const response = await server.anonymous
      .get('/account-deletion')
      .expect(200)
      .expect('Content-Type', /html/);
    expect(response.text).toMatch(/Διαγραφή λογαριασμού[^]*Delete account/);
  });

  it("links to the operator's email address", async () => {
    const response = await server.anonymous.get('/account-deletion');
    expect(response.text).toContain('href="mailto:privacy@example.com"');
  });

  it("escapes the operator's name", async () => {
    const response = await server.anonymous.get('/account-deletion');
    expect(response.text).toContain('Timio &#60;Hellas&#62; &#38; Co');
  });
});
