import { clientOf, type TestServer, type TestUser } from './server';

/** Signs one more device in to the user's account. */
export async function addDevice(server: TestServer, user: TestUser, change: object = {}): Promise<TestUser> {
  const { token } = await clientOf(server.url).post('/auth/key', await user.post('/me/key'));
  const device = { ...clientOf(server.url, token), token, id: user.id };
  await device.patch('/me', change);
  return device;
}

export const dropsOf = async (user: TestUser): Promise<any[]> =>
  (await user.get('/notifications')).notifications;

/** What an open app does: claims the drops that it is told to raise, and gives their titles. */
export async function raiseDrops(user: TestUser): Promise<string[]> {
  const { drops } = await user.get('/sync');
  const ids = drops.flatMap(({ id, to_raise }: any) => (to_raise ? id : []));
  return (await user.post('/notifications/claim', { ids })).messages.map(({ title }: any) => title);
}
