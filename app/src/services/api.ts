import { errorFromAnswer, unreachable } from '@rotalight/core/api/ApiError';
import { limits } from '@rotalight/core/api/limits';
import type { Page } from '@rotalight/core/api/paging';
import type { TokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import { MINUTE_MS, SECOND_MS } from '@rotalight/core/time/dates';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { System } from '../device/types';

const CALL_TIMEOUT_MS = 15 * SECOND_MS;
/** On Android a timeout covers the whole upload. */
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export type Api = ReturnType<typeof createApi>;

/** Calls the server as the keeper's user or, with no keeper, as nobody. */
export function createApi(
  baseURL: string,
  system: System,
  tokens?: TokenKeeper,
) {
  async function send<Answer>(call: AxiosRequestConfig, token?: string) {
    try {
      const { status, data } = await axios.request<Answer>({
        baseURL,
        timeout: CALL_TIMEOUT_MS,
        ...call,
        headers: {
          ...call.headers,
          'X-Device-Time': system.now().toISOString(),
          Authorization: token && `Bearer ${token}`,
        },
      });
      // A proxy's holding page can come with a 200.
      if (status !== 204 && typeof data !== 'object') throw unreachable();
      return data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      throw errorFromAnswer(error.response?.status, error.response?.data);
    }
  }

  function request<Answer>(call: AxiosRequestConfig): Promise<Answer> {
    return tokens
      ? tokens.withToken(token => send<Answer>(call, token))
      : send(call);
  }

  const writer =
    (method: string) =>
    <Answer = void>(url: string, data?: object) =>
      request<Answer>({ method, url, data });

  return {
    get: <Answer>(url: string, params?: object) =>
      request<Answer>({ url, params }),
    post: writer('post'),
    put: writer('put'),
    patch: writer('patch'),
    delete: writer('delete'),

    /** Every page of a list. */
    async getAll<Item>(url: string, filters?: object) {
      const items: Item[] = [];
      let cursor: string | null = null;
      do {
        const params = { ...filters, cursor, limit: limits.pageRows };
        const page: Page<Item> = await request({ url, params });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },

    upload: (url: string, data: FormData) =>
      request<unknown>({
        method: 'post',
        url,
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        headers: { 'Content-Type': 'multipart/form-data' },
      }),
  };
}
