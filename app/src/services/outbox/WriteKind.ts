import type { QueuedWrite } from '@rotalight/core/api/fields';
import type { LabelKey } from '@rotalight/core/labels/defaults';
import type { QueryClient } from '@tanstack/react-query';
import type { System } from '../../device/types';
import type { Api } from '../api';
import type { LiveSocket } from '../socket';

export type Lane = 'help' | 'safety' | 'paperwork';

export type Sender = {
  api: Api;
  socket: LiveSocket;
  queryClient: QueryClient;
  system: System;
};

/** One kind of thing that can wait in the outbox. */
export type WriteKind<Body extends QueuedWrite> = {
  lane: Lane;
  /** What the worker calls it. */
  label: LabelKey;
  /**
   * Sends it, and puts the server's record in the cache, so that the record is
   * on screen by the time the write leaves the outbox.
   */
  send(sender: Sender, body: Body): Promise<void>;
};
