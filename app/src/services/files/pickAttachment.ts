import { mimeOf, MOST_FILE_BYTES } from '@rotalight/core/files/rules';
import { v4 as uuid } from 'uuid';
import type { Device } from '../../device/types';
import { Problem } from '../problem';
import type { Attachment } from './attachments';

export type Source = 'takePhoto' | 'choosePhoto' | 'choosePdf';

/** A photo that the phone can't decode is still worth sending as it is. */
async function shrunk({ files, crashReporter }: Device, uri: string) {
  try {
    return await files.shrinkImage(uri);
  } catch (error) {
    crashReporter.report(error);
    return uri;
  }
}

/** Null when the worker cancels. A photo is compressed first and measured after. */
export async function pickAttachment(
  device: Device,
  source: Source,
): Promise<Attachment | null> {
  const picked = await device.files[source]();
  if (picked.status === 'cancelled') return null;
  if (picked.status === 'denied') throw new Problem('error.picker_denied');

  const uri =
    source === 'choosePdf' ? picked.uri : await shrunk(device, picked.uri);
  const { firstBytes, sizeBytes } = await device.files.inspect(uri);
  const mime = mimeOf(firstBytes);
  if (!mime) throw new Problem('error.wrong_file_type');
  if (sizeBytes > MOST_FILE_BYTES) throw new Problem('error.too_large');
  return { id: uuid(), name: picked.name, mime, uri };
}
