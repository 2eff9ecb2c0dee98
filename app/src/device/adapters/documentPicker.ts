import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { PickResult } from '../types';

// The picker puts each copy in a folder of its own.
const COPY_NAME = 'document.pdf';

/** Android hands over another app's content address, not a file. */
async function copyToCache(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return copy.localUri;
}

export async function choosePdf(): Promise<PickResult> {
  try {
    const [picked] = await pick({ type: types.pdf });
    const uri = await copyToCache(picked.uri);
    return { status: 'picked', uri, name: picked.name ?? COPY_NAME };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}
