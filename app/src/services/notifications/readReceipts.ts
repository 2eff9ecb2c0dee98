import { isRefusal } from '@rotalight/core/api/ApiError';
import { MINUTE_MS } from '@rotalight/core/time/dates';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { CrashReporter } from '../../device/types';
import type { Api } from '../api';
import { refresh } from '../push/refresh';
import { retrying } from '../retrying';

type Receipt = { path: string; body: object; staleKey: QueryKey };

const key = ['readReceipts'];

/**
 * Tells the server what the worker has read, whenever there is a signal. These
 * wait in the cache and not the outbox, as nobody needs warning of an unsent one.
 */
export function createReadReceipts(
  api: Api,
  queryClient: QueryClient,
  crashReporter: CrashReporter,
) {
  const waiting = () => queryClient.getQueryData<Receipt[]>(key) ?? [];

  async function sendAll() {
    let receipt: Receipt | undefined;
    while ((receipt = waiting()[0])) {
      await api.post(receipt.path, receipt.body).catch((error: unknown) => {
        // What was read has since been withdrawn.
        if (!isRefusal(error)) throw error;
      });
      queryClient.setQueryData(key, waiting().slice(1));
      refresh(queryClient, receipt.staleKey);
    }
  }
  const sending = retrying(sendAll, MINUTE_MS, crashReporter);

  return {
    add(receipt: Receipt) {
      queryClient.setQueryData(key, [...waiting(), receipt]);
      sending.runNow();
    },
    sendNow: sending.runNow,
    close: () => sending.stop(),
  };
}
