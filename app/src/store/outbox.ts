import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Write } from '../services/outbox/writeKinds';
import { signedOut } from './session';

function inOrder(writes: Write[]): Write[] {
  return [...writes].sort((one, other) => one.position - other.position);
}

/** The signed-in user's outbox as it is on disk, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: (): Write[] => [],
  reducers: {
    outboxLoaded: (_, { payload }: PayloadAction<Write[]>) => inOrder(payload),
    writeSaved: (writes, { payload }: PayloadAction<Write>) =>
      inOrder([
        ...writes.filter(write => write.body.id !== payload.body.id),
        payload,
      ]),
    writeRemoved: (writes, { payload: id }: PayloadAction<string>) =>
      writes.filter(write => write.body.id !== id),
  },
  extraReducers: builder => builder.addCase(signedOut, () => []),
});

export const { outboxLoaded, writeSaved, writeRemoved } = outboxSlice.actions;
