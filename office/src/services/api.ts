import { errorFromAnswer } from '@rotalight/core/api/ApiError';
import type { Tokens } from '@rotalight/core/auth/schemas';
import { createTokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import type { StoredFile } from '@rotalight/core/files/schemas';
import axios, {
  isAxiosError,
  toFormData,
  type AxiosRequestConfig,
} from 'axios';
import { v4 as uuid } from 'uuid';
import { readSignIn, storeSignIn } from './session';

async function send<Answer>(call: AxiosRequestConfig, token?: string) {
  try {
    const headers = {
      ...call.headers,
      Authorization: token && `Bearer ${token}`,
    };
    return (await axios.request<Answer>({ ...call, headers })).data;
  } catch (error) {
    if (!isAxiosError<unknown>(error)) throw error;
    const { status, data } = error.response ?? {};
    // A call for a file gets its refusal as a file too.
    const isWrapped =
      data instanceof Blob && data.type.startsWith('application/json');
    throw errorFromAnswer(
      status,
      isWrapped ? JSON.parse(await data.text()) : data,
    );
  }
}

export function postAsNobody<Answer>(url: string, data: object) {
  return send<Answer>({ method: 'post', url, data });
}

const tokens = createTokenKeeper({
  read: () => readSignIn() ?? { accessToken: '', refreshToken: '' },
  async renew(refreshToken) {
    const renewed = await postAsNobody<Tokens>('/auth/refresh', {
      refreshToken,
    });
    const signIn = readSignIn();
    if (signIn?.refreshToken === refreshToken)
      storeSignIn({ ...signIn, ...renewed });
  },
  onSignInEnded: () => storeSignIn(null),
});

function request<Answer>(call: AxiosRequestConfig) {
  return tokens.withToken(token => send<Answer>(call, token));
}

function writer(method: string) {
  return <Answer>(url: string, data?: object) =>
    request<Answer>({ method, url, data });
}

export const api = {
  get: <Answer>(url: string, params?: object) =>
    request<Answer>({ url, params }),
  getFile: (url: string) => request<Blob>({ url, responseType: 'blob' }),
  post: writer('post'),
  postCsv: <Answer>(url: string, csv: File, params?: object) =>
    request<Answer>({
      method: 'post',
      url,
      params,
      data: csv,
      headers: { 'Content-Type': 'text/csv' },
    }),
  put: writer('put'),
  patch: writer('patch'),
  delete: writer('delete'),
  upload: (file: File, id = uuid()) =>
    request<StoredFile>({
      method: 'post',
      url: '/files',
      data: toFormData({ id, file }),
    }),
};
