import { configureStore } from '@reduxjs/toolkit';
import { outboxSlice } from './outbox';
import { sessionSlice } from './session';

export function createStore() {
  return configureStore({
    reducer: { session: sessionSlice.reducer, outbox: outboxSlice.reducer },
    // Immer freezes the state and it all comes from JSON, so these two checks
    // would only warn about their own slowness.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
}

export type Store = ReturnType<typeof createStore>;
export type State = ReturnType<Store['getState']>;
