import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/user-factories.js';
import { getOperationCase, operationCases } from './operation-cases.js';
import {
  callers,
  createAgentHeaders,
  createUserHeaders,
  operations,
  sendRequest,
  type Caller,
} from './operation.js';

const server = useTestServer();

async function createHeaders(caller: Caller, party: TestUser, otherProvider: TestUser) {
  switch (caller) {
    case 'anonymous':
      return {};
    case 'unrelatedUser':
      return createUserHeaders(await createUser(server));
    case 'otherProvider':
      return createUserHeaders(otherProvider);
    case 'party':
      return createUserHeaders(party);
    case 'suspendedParty':
      await server.database
        .updateTable('users')
        .set({ suspensionReason: 'Ανεπιθύμητα μηνύματα' })
        .where('id', '=', party.id)
        .execute();
      return createUserHeaders(party);
    case 'agent':
      return createAgentHeaders(server);
  }
}

it('has an expectation for exactly the operations in openapi.json', () => {
  const operationIds = operations.map((operation) => operation.operationId);

  expect(Object.keys(operationCases).sort()).toEqual(operationIds.sort());
});

describe.each(operations)('$method $path', (operation) => {
  const { expectations, prepare } = getOperationCase(operation);

  it.each(callers.map((caller) => [caller, expectations[caller]] as const))(
    'answers %s with %s',
    async (caller, expectation) => {
      const { party, otherProvider, ...request } = await prepare(server);
      const headers = await createHeaders(caller, party, otherProvider);

      const response = await sendRequest(server, operation, request, headers);

      expect(response.ok ? 'allowed' : response.status, response.text).toBe(expectation);
    },
  );
});
