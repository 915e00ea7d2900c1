import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {AppState, Dimensions} from 'react-native';
import {credentials, http} from '../../src/api/http';
import {App} from '../../src/App';
import {diary} from '../../src/diary';
import {saveDrafts} from '../../src/diary/writes';
import {wipePhone} from '../../src/session/signInAndOut';
import {signedIn} from '../../src/state/account';
import {store} from '../../src/state/store';
import {resetDevice} from './device';

export const TODAY = '2027-02-10';

const PROFILE = {
  kind: 'profile',
  record: {
    date: '2026-01-01',
    sex: 'female',
    birthDate: '1996-06-15',
    heightCm: 165,
    weightKg: 62,
    activity: 'light',
    goal: 'maintain',
    waterGoalMl: 2000,
    stepGoal: 8000,
  },
};

Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
http.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(`${TODAY}T13:00`)});
  await wipePhone();
  resetDevice();
});

/** Lets the app finish what it has begun. */
export async function settle() {
  for (let round = 0; round < 5; round++)
    await act(() => jest.advanceTimersByTimeAsync(20));
}

/** The whole app at Home, signed in and holding `drafts`, with no server in reach. */
export async function openApp(...drafts) {
  const claims = btoa(JSON.stringify({iat: 0, exp: 2 ** 32}));
  await credentials.keep({accessToken: `.${claims}.`, refreshToken: 'refresh'});
  await diary.claimFor('member');
  await diary.edit([], ({head}) => (head.caughtUp = true));
  await saveDrafts(diary, [PROFILE, ...drafts], new Date());
  store.dispatch(signedIn({id: 'member', disclaimerAcceptedAt: TODAY} as any));
  render(<App />);
  await settle();
}

export async function press(text: string | RegExp) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await settle();
}

export async function returnToApp() {
  for (const state of ['background', 'active']) {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock
      .calls)
      if (event === 'change') act(() => listener(state));
  }
  await settle();
}
