import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CodeDelivery} from '@wellness/core';
import {signedIn, signInExpired} from './account';

export type WipeReason = 'session_ended' | 'account_deleted';

/** How far signing in has come. It is stored, since the system may close the app while the mail is read. */
interface WelcomeStatus {
  email: string;
  /** Where the code went, once one has been asked for. */
  delivery: CodeDelivery['delivery'] | null;
  /** Why the last sign-in is over, unless the user ended it here. */
  ending: 'expired' | WipeReason | null;
  /** The profile was made on this phone, so the pace question follows. */
  setUpHere?: boolean;
}

const initialState: WelcomeStatus = {email: '', delivery: null, ending: null};

export const welcome = createSlice({
  name: 'welcome',
  initialState,
  reducers: {
    welcomeRestored: (_, {payload}: PayloadAction<WelcomeStatus>) => payload,
    codeAwaited: (
      state,
      {payload}: PayloadAction<CodeDelivery & {email: string}>,
    ) => ({...state, ...payload}),
    codeAbandoned(state) {
      state.delivery = null;
    },
    setupFinished(state) {
      state.setUpHere = true;
    },
    phoneWiped: (_, {payload}: PayloadAction<WipeReason | null>) => ({
      ...initialState,
      ending: payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, () => initialState)
      .addCase(signInExpired, (_, {payload: {email}}) => ({
        email,
        delivery: null,
        ending: 'expired',
      })),
});

export const {
  welcomeRestored,
  codeAwaited,
  codeAbandoned,
  setupFinished,
  phoneWiped,
} = welcome.actions;
