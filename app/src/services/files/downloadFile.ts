import { ApiError, unreachable } from '@rotalight/core/api/ApiError';
import type { TokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import { fileExtensions } from '@rotalight/core/files/rules';
import type { StoredFile } from '@rotalight/core/files/schemas';
import type { Files } from '../../device/types';

export type ServerFile = Pick<StoredFile, 'id' | 'mime'> & {
  /** What the file is called when it is shared, without an extension. */
  saveAs?: string;
};

/** A download gives its status and no body. */
const codes: Record<number, string> = { 401: 'unauthorized', 404: 'not_found' };

/** Fetches a file with the user's token, and gives its uri on the phone. */
export function downloadFile(
  parts: { apiUrl: string; files: Files; tokens: TokenKeeper },
  { id, mime, saveAs = id }: ServerFile,
) {
  return parts.tokens.withToken(async token => {
    const { status, uri } = await parts.files
      .download({
        url: `${parts.apiUrl}/files/${id}`,
        headers: { Authorization: `Bearer ${token}` },
        fileName: `${saveAs}.${fileExtensions[mime]}`,
      })
      .catch((cause: unknown) => {
        throw unreachable(cause);
      });
    if (uri) return uri;
    throw new ApiError(status, {
      code: codes[status] ?? 'unknown',
      message: 'The download failed.',
    });
  });
}
