import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@rotalight/core/staff/user';

type SessionState =
  | { status: 'starting' }
  | { status: 'signedIn'; user: User }
  /** `causeCode` says why, when the server ended the sign-in. */
  | { status: 'signedOut'; causeCode: string | null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'starting' }),
  reducers: {
    signedIn: (_, { payload }: PayloadAction<User>): SessionState => ({
      status: 'signedIn',
      user: payload,
    }),
    signedOut: (
      _,
      { payload }: PayloadAction<string | null>,
    ): SessionState => ({ status: 'signedOut', causeCode: payload }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
