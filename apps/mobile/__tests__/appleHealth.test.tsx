import {screen} from '@testing-library/react-native';
import {openApp, press, returnToApp, TODAY} from './support/app';
import {device} from './support/device';

async function connect() {
  await openApp();
  await press('Tap to connect steps');
  await press('Connect steps');
}

test('steps show although HealthKit reports its status as denied', async () => {
  device.health.totals = {[TODAY]: 4200};
  await connect();
  expect(screen.getByTestId('steps-today')).toHaveTextContent(/4,200/);
  expect(device.health.requests).toEqual([{read: ['StepCount'], write: []}]);
});

test('a week with no samples shows a dash and the way to the settings', async () => {
  device.health.totals = {'2027-02-03': 9000};
  await connect();
  expect(screen.getByTestId('steps-today')).toHaveTextContent(/—/);
  expect(screen.getByText('Open the Health app')).toBeOnTheScreen();
});

test('a day not yet walked shows zero, and a dash once access is withdrawn', async () => {
  device.health.totals = {'2027-02-04': 9000};
  await connect();
  expect(screen.getByTestId('steps-today')).toHaveTextContent(/today0Your/);

  device.health.granted = false;
  await returnToApp();
  expect(screen.getByTestId('steps-today')).toHaveTextContent(/—/);
});

test('a failed read is not blamed on access, and can be tried again', async () => {
  Object.assign(device.health, {broken: true, totals: {[TODAY]: 4200}});
  await connect();
  expect(screen.getByText('No steps could be read')).toBeOnTheScreen();
  expect(screen.queryByText(/is off/)).toBeNull();

  device.health.broken = false;
  await press('Try again');
  expect(screen.getByTestId('steps-today')).toHaveTextContent(/4,200/);
});
