/** @jest-environment node */
import * as Sentry from '@sentry/react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {CrashBoundary} from '../src/components/CrashBoundary';
import {Surface} from '../src/components/Surface';
import {Text} from '../src/components/Text';
import {reportCrash, startCrashReports} from '../src/lib/crashReports';
import {store} from '../src/state/store';

jest.unmock('@sentry/react-native');
// On any other engine Sentry would swap the global Promise for its own.
globalThis.HermesInternal = {
  hasPromise: () => true,
  enablePromiseRejectionTracker() {},
};

const DSN = 'https://key@sentry.example/1';
const network = jest.spyOn(globalThis, 'fetch');
const sent = async () => {
  await Sentry.flush();
  return network.mock.calls.map(([, {body}]) => body);
};

let broken: boolean;
function Diary() {
  if (broken) throw new RangeError('koshari has 5001 kcal');
  return <Text>Diary</Text>;
}

const crash = () =>
  render(
    <Provider store={store}>
      <Surface>
        <CrashBoundary>
          <Diary />
        </CrashBoundary>
      </Surface>
    </Provider>,
  );

beforeEach(() => {
  broken = true;
  network.mockClear().mockResolvedValue(new Response());
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => Sentry.close());

/** As in a release build, where Sentry does not ask Metro about stack traces. */
function startAsReleased(dsn: string) {
  const development = jest.replaceProperty(globalThis as any, '__DEV__', false);
  startCrashReports(dsn);
  development.restore();
}

test('a crashed screen offers a way back, and without a DSN nothing is sent', async () => {
  startAsReleased('');
  crash();
  broken = false;
  fireEvent.press(screen.getByText('Back to the start'));
  expect(screen.getByText('Diary')).toBeOnTheScreen();
  expect(await sent()).toEqual([]);
});

test('a report says where the crash was, and nothing about the person', async () => {
  startAsReleased(DSN);
  Sentry.setUser({email: 'member@example.com'});
  Sentry.addBreadcrumb({data: {url: '/foods/search?query=koshari'}});
  crash();
  const reports = await sent();
  expect(reports).toEqual([
    expect.stringMatching(/RangeError.*"function":"Diary"/),
  ]);
  expect(reports[0]).not.toMatch(/koshari|kcal|member@/);
});

test('a report that cannot be delivered is dropped', async () => {
  startAsReleased(DSN);
  network.mockRejectedValueOnce(new TypeError('Network request failed'));
  reportCrash(new SyntaxError());
  await sent();
  reportCrash(new URIError());
  expect(await sent()).toEqual([
    expect.stringContaining('SyntaxError'),
    expect.stringContaining('URIError'),
  ]);
});
