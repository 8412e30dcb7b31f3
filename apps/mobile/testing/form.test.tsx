import { fireEvent, screen } from 'expo-router/testing-library';
import { editAlertHref } from '@/lib/links';
import { launchOnboarded, press, sees } from './app';
import { server } from './server';

it('a screen reader on a phone hears the name and the value of a slider', async () => {
  await launchOnboarded(editAlertHref(server.alert.id));
  const slider = await screen.findByLabelText('Budget slider');
  expect(slider).toHaveProp('accessibilityLabel', 'Budget slider');
  expect(slider).toHaveProp('accessibilityValue', { text: '€80 per person' });
});

it('a weekend for a party with a bag is set and saved, beside its price guide', async () => {
  await launchOnboarded(editAlertHref(server.alert.id));
  await sees(/^Cheapest now €74/);
  await press(/^Return:/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Weekend' }));
  await press('More travellers');
  await fireEvent.changeText(await screen.findByLabelText('Budget in all, in EUR'), '300');
  await press(/Cabin and deal-breakers/);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Checked bag included' }));
  await press('Save');
  await sees(/Friday to Sunday/);
  expect(server.alert).toMatchObject({
    depart_weekdays: [5],
    nights_max: 2,
    passengers: 2,
    checked_bag: true,
    max_price: 150,
  });
});
