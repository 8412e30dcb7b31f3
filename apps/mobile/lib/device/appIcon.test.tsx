import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ICON_COUNT } from '@fpt/core/accounts';
import { setAlternateAppIcon } from 'expo-alternate-app-icons';
import { fireEvent, screen } from 'expo-router/testing-library';
import config from '@/app.json';
import { APP_ICONS } from '@/constants/appIcons';
import { launchOnboarded, press, sees } from '@/testing/app';

jest.mock('expo-alternate-app-icons', () => ({
  supportsAlternateIcons: true,
  setAlternateAppIcon: jest.fn(),
}));

let mockIsInstalled = true;
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireOptionalNativeModule = (name: string) =>
    name === 'ExpoAlternateAppIcons' ? (mockIsInstalled ? {} : null) : expo.requireOptionalNativeModule(name);
  return { ...expo, requireOptionalNativeModule };
});

async function openIcons({ isInstalled }: { isInstalled: boolean }) {
  mockIsInstalled = isInstalled;
  await launchOnboarded('/settings');
  await press(/App icon/);
}
const choose = (name: string) => fireEvent.press(screen.getByRole('radio', { name }));
const chosen = (name: string) => screen.findByRole('radio', { name, checked: true });

it('sets an alternate icon by its name, and the first by none', async () => {
  await openIcons({ isInstalled: true });
  for (const name of ['Peach', 'Classic']) {
    await choose(name);
    await chosen(name);
  }
  expect(jest.mocked(setAlternateAppIcon).mock.calls).toEqual([['Peach'], [null]]);
});

it('says so where the native module is missing, as in Expo Go', async () => {
  await openIcons({ isInstalled: false });
  await choose('Peach');
  await sees("The icon can't be changed here");
  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});

it('keeps the old choice when the phone refuses', async () => {
  jest.mocked(setAlternateAppIcon).mockRejectedValueOnce(new Error('Refused'));
  await openIcons({ isInstalled: true });
  await choose('Peach');
  await sees("The icon can't be changed here");
  expect(await chosen('Classic')).toBeOnTheScreen();
});

it('app.json declares every alternate, and names only pictures that exist', () => {
  const [, alternates] = config.expo.plugins.find(([name]) => name === 'expo-alternate-app-icons') as [
    string,
    { name: string }[],
  ];
  expect(APP_ICONS).toHaveLength(ICON_COUNT);
  expect(alternates.map(({ name }) => name)).toEqual(APP_ICONS.slice(1).map(({ name }) => name));
  const pictures = JSON.stringify(config).match(/assets[^"]+/g)!;
  expect(pictures.filter((file) => !existsSync(join(__dirname, '../..', file)))).toEqual([]);
});
