import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createUser, createVerifiedProvider } from '../support/user-factories.js';
import { listAuditActions, sendSignIn, signInAgent } from '../support/agent-factories.js';

const server = useTestServer();

function runCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/agent.ts', ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: server.dependencies.config.databaseUrl },
    },
  );
}

it('grants the role by user id', async () => {
  const user = await createUser(server);

  await runCommand('grant', user.id);

  expect((await sendSignIn(server, user.authSubject)).status).toBe(200);
});

it('creates the account of an unknown subject that comes with a name', async () => {
  await runCommand('grant', '108204268033311374519', 'Dimitra Alexiou');

  const response = await sendSignIn(server, '108204268033311374519');
  expect(response.body.displayName).toBe('Dimitra Alexiou');
});

it('fails for an unknown subject without a name', async () => {
  await expect(runCommand('grant', '42')).rejects.toThrow('No user has id or subject 42');
});

it('fails to rename a verified provider', async () => {
  const provider = await createVerifiedProvider(server);

  await expect(runCommand('grant', provider.id, 'Dimitra Alexiou')).rejects.toThrow(
    'cannot change while verification is verified',
  );
});

it('signs an agent out when the role is revoked', async () => {
  const agent = await signInAgent(server);

  await runCommand('revoke', agent.id);

  await agent.get('/me').expect(401);
});

it('logs a change of role', async () => {
  const formerAgent = await createUser(server, { isAgent: true });

  await runCommand('revoke', formerAgent.authSubject);

  expect(await listAuditActions(await signInAgent(server))).toEqual(['revoke_role']);
});
