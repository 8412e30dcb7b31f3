import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { launch, launchOnboarded, press, sees } from './app';
import { KEY } from './fixtures';
import { phone } from './phone';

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
