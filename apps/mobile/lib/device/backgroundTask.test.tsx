import { main } from '@/package.json';
import { useAccount } from '@/lib/stores/account';
import { launchOnboarded, sees } from '@/testing/app';
import { DROP } from '@/testing/fixtures';
import { backgroundTasks, phone, secureStore, tasks } from '@/testing/phone';
import { server } from '@/testing/server';

jest.mock('expo-router/entry', () => ({}));

const { Success, Failed } = backgroundTasks.BackgroundTaskResult;

/** As the system does it: the bundle's entry is loaded, and no screen is drawn. */
function runTask() {
  jest.requireActual(`../../${main}`);
  return tasks.get('fetch-drops')!();
}

describe('the background task', () => {
  it("raises a drop once with no screen, with 0.1.0's token made readable on a locked phone", async () => {
    const session = JSON.stringify({ token: 'token', user_id: server.user.id });
    phone.secrets.set('fpt.session', session);
    useAccount.setState({ isOnboarded: true });
    server.drops = [DROP];
    expect([await runTask(), await runTask()]).toEqual([Success, Success]);
    expect(phone.tray).toMatchObject([{ request: { identifier: DROP.id } }]);
    expect(secureStore.setItemAsync.mock.calls).toEqual([
      ['fpt.session', session, { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK }],
    ]);
  });

  it('fails, and makes no account, while the token cannot be read', async () => {
    useAccount.setState({ isOnboarded: true });
    jest.spyOn(phone.secrets, 'get').mockImplementation(() => {
      throw new Error('User interaction is not allowed.');
    });
    expect(await runTask()).toBe(Failed);
    expect(phone.secrets.size).toBe(0);
  });

  it('is registered at launch, and Alerts says what it gives', async () => {
    await launchOnboarded();
    await sees(/drops arrive late/);
    expect(backgroundTasks.registerTaskAsync).toHaveBeenCalledWith('fetch-drops', { minimumInterval: 15 });
  });

  it('is not promised where it cannot run', async () => {
    phone.allowsBackgroundWork = false;
    await launchOnboarded();
    await sees(/^Drops arrive only while the app is open/);
    expect(backgroundTasks.registerTaskAsync).not.toHaveBeenCalled();
  });
});
