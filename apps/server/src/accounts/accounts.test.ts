import { expect, it } from 'vitest';
import { clientOf, startServer } from '../testing/server';

it('signs a new user in with a token that is not stored', async () => {
  const server = await startServer();
  const { status, body } = await clientOf(server.url).send('POST', '/auth/anonymous');
  expect(status).toBe(201);
  expect(await clientOf(server.url, body.token).get('/me')).toEqual({
    id: body.user_id,
    created_at: expect.stringMatching(/^2027-03-10T12:.*Z$/),
    home_airport_code: null,
    currency: 'EUR',
    theme_id: 1,
    icon_id: 1,
    animated_bg: false,
    is_premium: false,
    premium_expires_at: null,
    has_key: false,
    device_id: expect.any(String),
    device_name: null,
    push_subscription: null,
    push_token: null,
    push_platform: null,
  });
  expect(body.token).toMatch(/^[\w-]{43}$/);
  expect(JSON.stringify(await server.services.db.selectFrom('devices').selectAll().execute())).not.toContain(
    body.token,
  );
});

it('changes only the settings that are sent, and only for that user', async () => {
  const server = await startServer();
  const user = await server.signUp();
  const other = await server.signUp();
  await user.patch('/me', { home_airport_code: 'lhr', currency: 'jpy', theme_id: 7 });
  await user.patch('/me', { icon_id: 6 });
  expect(await user.patch('/me', {})).toMatchObject({
    home_airport_code: 'LHR',
    currency: 'JPY',
    theme_id: 7,
    icon_id: 6,
  });
  expect(await other.get('/me')).toMatchObject({ home_airport_code: null, theme_id: 1 });
});
