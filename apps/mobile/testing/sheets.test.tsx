import { fireEvent, screen } from 'expo-router/testing-library';
import { sentenceParser } from '@/lib/copilot/sentenceParser';
import { button, launchOnboarded, press, sees, syncNow } from './app';
import { server } from './server';

async function openAirportPicker() {
  await launchOnboarded('/settings');
  await press(/Home airport/);
}

it('the airport picker finds a city and picks its airport', async () => {
  await openAirportPicker();
  await fireEvent.changeText(screen.getByLabelText('City, airport or code'), 'barc');
  await press(/Barcelona El Prat/);
  await syncNow();
  expect(server.user.home_airport_code).toBe('BCN');
});

it('the map draws clusters once it has a size', async () => {
  await openAirportPicker();
  await press(/Pick on the globe/);
  const layout = { x: 0, y: 0, width: 358, height: 600 };
  await fireEvent(await screen.findByLabelText('Airport map'), 'layout', { nativeEvent: { layout } });
  expect(screen.getAllByRole('button', { name: /\d+ airports/ }).length).toBeGreaterThan(1);
  expect(await button('Zoom in')).toBeEnabled();
});

it('Copilot turns a sentence into chips', async () => {
  await launchOnboarded();
  await press(/Copilot/);
  const sentence = 'direct flights Dublin to Lisbon in July under 90 euros';
  await fireEvent.changeText(screen.getByLabelText('Your trip, in one sentence'), sentence);
  await sees(/1–31 Jul/);
  for (const chip of [/Dublin/, /Lisbon/, /90/, /Direct/]) expect(await button(chip)).toBeOnTheScreen();
});

it('acceptance 7: Copilot hidden', async () => {
  const support = jest.replaceProperty(sentenceParser, 'isSupported', false);
  await launchOnboarded();
  expect(await button('Create alert')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Copilot/ })).toBeNull();
  support.restore();
});
