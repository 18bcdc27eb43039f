import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

async function updateMe(changes: object) {
  const user = await createUser(server);
  return (await user.patch('/me', changes)).body;
}

describe('PATCH /me', () => {
  it.each([
    ['6912345678', '+306912345678'],
    ['691 234 5678', '+306912345678'],
    ['+30 691 234 5678', '+306912345678'],
    ['0030 6912345678', '+306912345678'],
    ['210-1234567', '+302101234567'],
  ])('stores the phone %s as %s', async (phone, expectedPhone) => {
    expect(await updateMe({ phone })).toMatchObject({ phone: expectedPhone });
  });

  it.each(['691234567', '+44 7400 123456'])('rejects the phone %s', async (phone) => {
    const { errors } = await updateMe({ phone });

    expect(errors).toEqual([{ field: 'phone', code: 'invalid_phone' }]);
  });

  it('trims the name', async () => {
    expect(await updateMe({ displayName: '  Άννα ' })).toMatchObject({ displayName: 'Άννα' });
  });

  it('counts the length of a name in code points', async () => {
    const displayName = '🔧'.repeat(60);

    expect(await updateMe({ displayName })).toMatchObject({ displayName });
  });

  it('rejects a name with a NUL character', async () => {
    expect(await updateMe({ displayName: 'Άννα\0' })).toMatchObject({ status: 400 });
  });

  it('keeps the fields that the request omits', async () => {
    expect(await updateMe({ locale: 'en' })).toMatchObject({
      locale: 'en',
      phone: '+306912345678',
    });
  });

  it('ignores fields that a user may not set', async () => {
    expect(await updateMe({ isProvider: true })).toMatchObject({ isProvider: false });
  });
});
