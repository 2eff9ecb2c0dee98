import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@rotalight/core/staff/user';

type SignedIn = { user: User; isPasskeyOnOffer: boolean };

type SessionState =
  | { status: 'starting' }
  | ({ status: 'signedIn' } & SignedIn)
  /** `causeCode` says why, when the server ended the sign-in. */
  | { status: 'signedOut'; causeCode: string | null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'starting' }),
  reducers: {
    signedIn: (_, { payload }: PayloadAction<SignedIn>): SessionState => ({
      status: 'signedIn',
      ...payload,
    }),
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.status === 'signedIn') state.user = payload;
    },
    passkeyOfferEnded(state) {
      if (state.status === 'signedIn') state.isPasskeyOnOffer = false;
    },
    signedOut: (
      _,
      { payload }: PayloadAction<string | null>,
    ): SessionState => ({ status: 'signedOut', causeCode: payload }),
  },
});

export const { signedIn, userChanged, passkeyOfferEnded, signedOut } =
  sessionSlice.actions;
