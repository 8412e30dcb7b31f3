import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { api } from '@/lib/api/endpoints';
import { useAccount } from '@/lib/stores/account';
import { useAlerts } from '@/lib/stores/alerts';
import { launch, launchOnboarded, press, sees } from './app';
import { KEY } from './fixtures';
import { phone } from './phone';
import { server } from './server';

const token = () => JSON.parse(phone.secrets.get('fpt.session')!).token;

it('Settings shows the key as a QR code and a link, in the fragment', async () => {
  await launchOnboarded('/settings');
  await press(/^Add a device/);
  await press('Make a link');
  await screen.findByRole('img', { name: 'QR code of your link' });
  await press('Copy link');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(new RegExp(`^http.*/app/join#${KEY}$`)));
});

it('"I already have alerts" takes a pasted link in place of onboarding, and says when it is none', async () => {
  await launch();
  await press('I already have alerts');
  const field = await screen.findByLabelText('Your link');
  await fireEvent.changeText(field, 'https://fares.example');
  await press('Use these alerts here');
  await sees(/^Paste the whole link/);
  await fireEvent.changeText(field, ` https://fares.example/app/join#${KEY} `);
  await press('Use these alerts here');
  await sees(/LHR → BCN/);
  expect(token()).toBe('joined');
});

it('an opened link asks first', async () => {
  await launchOnboarded(`/join#${KEY}`);
  await sees(/Go on only if you made the link yourself/);
  expect(token()).toBe('token');
  await press('Use these alerts here');
  await waitFor(() => expect(token()).toBe('joined'));
});

it('Settings removes another device, after asking', async () => {
  await launchOnboarded('/settings');
  await press('Your devices');
  await press('Remove Firefox on Linux');
  await press('Remove device');
  await sees('This device');
  expect(screen.queryByText(/Firefox/)).toBeNull();
});

it('"Delete my data" ends the session, and leads back to onboarding', async () => {
  await launchOnboarded('/settings');
  await press('Delete my data');
  await press('Delete everything');
  await sees('Your data is deleted');
  await waitFor(() => expect(phone.secrets.size).toBe(0));
  await press('Start again');
  await sees('Where do you fly from?');
});

it('after a lost account, Alerts says that premium is gone and which alerts wait for room', async () => {
  const former = { ...server.alert, user_id: 'lost' };
  const alerts = ['FCO', 'MAD', 'LIS'].map((code) => ({ ...former, id: code, dest_codes: [code] }));
  const held = [server.alert, { ...server.alert, id: 'second' }];
  jest
    .spyOn(api, 'sync')
    .mockResolvedValue({ user: server.user, server: server.facts, alerts: held, drops: [] });
  useAccount.setState({
    isOnboarded: true,
    user: { id: 'lost', is_premium: true, premium_expires_at: null },
  });
  useAlerts.setState({ alerts });
  await launch();
  for (const shown of ['Premium did not carry over', 'London to Rome is only on this device', /^1 more/])
    await sees(shown);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Remove' })[0]!);
  await sees('London to Lisbon is only on this device');
  jest.mocked(api.sync).mockRestore();
});
