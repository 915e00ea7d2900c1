import {fireEvent, screen} from '@testing-library/react-native';
import {meal, mood, water} from '../../server/test/samples';
import {openApp, press, settle, TODAY} from './support/app';
import {device} from './support/device';

async function tap(control) {
  fireEvent.press(control);
  await settle();
}

async function take(suggestion: string, onItsScreen?: string) {
  expect(screen.getByTestId(`suggestion-${suggestion}`)).toBeOnTheScreen();
  await tap(screen.getByTestId('take-suggestion'));
  if (!onItsScreen) return;
  await press(onItsScreen);
  await tap(screen.getAllByLabelText('Back').at(-1));
  await tap(screen.getByTestId('move-on'));
}

test('on a phone, day four leads to a reminder, steps and a gentler goal', async () => {
  device.health.totals = {[TODAY]: 5200};
  const threeDays = ['2027-02-07', '2027-02-08', '2027-02-09'].flatMap(date =>
    [water, mood, meal].map(entry => entry({date})),
  );
  await openApp(
    {kind: 'pace', record: {id: 'pace', pace: 'starting'}},
    ...threeDays,
  );

  await take('reminder', 'Daily summary');
  await take('connectSteps', 'Connect steps');
  await take('gentleSteps');
  await tap(screen.getByTestId('streak-card'));
  expect(screen.getByTestId('streak-steps')).toHaveTextContent(/1 day/);
});
