import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '@wellness/core';

interface RevocationDetails {
  /** By the server's clock, as far as this phone could tell. */
  notBefore: string;
  /** It takes back an "I agree" with a "Not now", so the user may be asked again. */
  declined: boolean;
}

interface AccountStatus {
  /** As the server last described them. Null when signed out. */
  user: User | null;
  /** When consent was withdrawn on this phone, until the server has been told. */
  unsentRevocationAt: string | null;
  /** A revocation that was stored without these beats any grant. */
  revocation?: RevocationDetails;
}

/** `outdated` is a grant to a disclosure that the server has since replaced. */
type ConsentState = 'unasked' | 'granted' | 'outdated' | 'revoked';

const initialState: AccountStatus = {user: null, unsentRevocationAt: null};

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountRestored: (_, {payload}: PayloadAction<AccountStatus>) => payload,
    accountForgotten: () => initialState,
    signedIn(state, {payload}: PayloadAction<User>) {
      state.user = payload;
    },
    // An unsent revocation waits, like the diary, for the same user to return.
    signInExpired(state, _: PayloadAction<{email: string}>) {
      state.user = null;
    },
    userReported(state, {payload}: PayloadAction<User>) {
      if (state.user?.id === payload.id) Object.assign(state.user, payload);
    },
    consentRevoked(
      state,
      {
        payload: {at, ...details},
      }: PayloadAction<RevocationDetails & {at: string}>,
    ) {
      state.unsentRevocationAt = at;
      state.revocation = details;
    },
    revocationSent: ({user}) => ({...initialState, user}),
  },
  selectors: {
    consentState({user, unsentRevocationAt, revocation}): ConsentState {
      if (revocation?.declined) return 'unasked';
      if (unsentRevocationAt ?? user?.aiConsentRevokedAt) return 'revoked';
      if (user?.aiConsent) return 'granted';
      return user?.aiConsentAt ? 'outdated' : 'unasked';
    },
  },
});

export const {
  accountRestored,
  accountForgotten,
  signedIn,
  signInExpired,
  userReported,
  consentRevoked,
  revocationSent,
} = account.actions;
export const {consentState} = account.selectors;
