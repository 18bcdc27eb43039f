import { ApiError } from './apiError';
import { sendWithStoredKey } from './storedIdempotencyKey';

function sendAndReturnKey(newKey: string): Promise<string> {
  return sendWithStoredKey('storage-key', newKey, (key) => Promise.resolve(key));
}

async function sendAndFail(newKey: string, error: ApiError): Promise<void> {
  await expect(sendWithStoredKey('storage-key', newKey, () => Promise.reject(error))).rejects.toBe(
    error,
  );
}

it('repeats the key of a request whose response was lost', async () => {
  await sendAndFail('first', new ApiError({ code: 'network' }));
  expect(await sendAndReturnKey('second')).toBe('first');
});

it('uses the new key after a success', async () => {
  await sendAndReturnKey('first');
  expect(await sendAndReturnKey('second')).toBe('second');
});

it('uses the new key once the server reports the stored one as used', async () => {
  await sendAndFail('first', new ApiError({ code: 'idempotency_key_reused', status: 409 }));
  expect(await sendAndReturnKey('second')).toBe('second');
});
