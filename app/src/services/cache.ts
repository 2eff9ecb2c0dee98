import { DAY_MS, MINUTE_MS } from '@rotalight/core/time/dates';
import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Device } from '../device/types';
import { oneAtATime } from '../utils/oneAtATime';
import { isBug } from './problem';

/** Raise it when a cached answer changes shape: older ones are fetched again. */
const FORMAT = 1;
const KEEP_MS = 45 * DAY_MS;

type SavedQuery = {
  format: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
};

export type Cache = Awaited<ReturnType<typeof openCache>>;

/**
 * One user's server data, kept on the phone. Each query is its own stored
 * value, since Android holds about 2 MB in one. A query with
 * `meta: { isSaved: false }` stays in memory.
 */
export async function openCache(
  { storage, crashReporter }: Device,
  userId: string,
) {
  const prefix = `cache/${userId}/`;
  const inTurn = oneAtATime();
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: error => isBug(error) && crashReporter.report(error),
    }),
    defaultOptions: {
      // A call is tried even when the phone believes that it is offline.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: MINUTE_MS / 2,
        gcTime: Infinity,
      },
    },
  });

  async function restore() {
    const outdated: string[] = [];
    for (const [key, json] of Object.entries(await storage.getUnder(prefix))) {
      const { format, queryKey, data, updatedAt } = JSON.parse(
        json,
      ) as SavedQuery;
      if (format === FORMAT && Date.now() - updatedAt < KEEP_MS) {
        queryClient.setQueryData(queryKey, data, { updatedAt });
      } else {
        outdated.push(key);
      }
    }
    inTurn(() => storage.remove(outdated)).catch(crashReporter.report);
  }

  // All of it can be fetched again, so a damaged copy mustn't lock anyone out.
  await restore().catch(crashReporter.report);

  const stopSaving = queryClient.getQueryCache().subscribe(event => {
    const { queryHash, meta, state } = event.query;
    const key = prefix + queryHash;
    if (meta?.isSaved === false) return;

    if (event.type === 'removed') {
      inTurn(() => storage.remove([key])).catch(crashReporter.report);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const saved: SavedQuery = {
        format: FORMAT,
        queryKey: event.query.queryKey as QueryKey,
        data: state.data,
        updatedAt: state.dataUpdatedAt,
      };
      inTurn(() => storage.set(key, JSON.stringify(saved))).catch(
        crashReporter.report,
      );
    }
  });

  return {
    queryClient,
    stopSaving,
    /** Resolves once every change so far has been written. */
    saved: () => inTurn(() => Promise.resolve()),
    erase: () =>
      inTurn(async () =>
        storage.remove(Object.keys(await storage.getUnder(prefix))),
      ),
  };
}
