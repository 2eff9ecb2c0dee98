import { randomUUID } from 'node:crypto';
import type { BankChange, BankDetails } from '@rotalight/core/bank/schemas';
import type {
  NewDocument,
  RightToWorkDoc,
} from '@rotalight/core/documents/schemas';
import type { ItemDetails, ProfileItem } from '@rotalight/core/profile/schemas';
import { recordFrom, type Client } from './client';
import { aFile } from './files';

type Agency = { coordinator: Client };

const approval = { decision: 'approved' };

export function anItem(worker: Client, details?: Partial<ItemDetails>) {
  return recordFrom<ProfileItem>(
    worker.put(`/profile/items/${randomUUID()}`, {
      kind: 'qualification',
      title: 'First aid',
      ...details,
    }),
  );
}

/** A pending visa with no expiry. */
export async function aDocument(
  worker: Client,
  details?: Partial<NewDocument>,
) {
  return recordFrom<RightToWorkDoc>(
    worker.post('/profile/documents', {
      id: randomUUID(),
      docType: 'visa',
      fileId: details?.fileId ?? (await aFile(worker)).id,
      ...details,
    }),
  );
}

export async function aVerifiedDocument(
  { coordinator }: Agency,
  worker: Client,
  details?: Partial<NewDocument>,
) {
  const { id } = await aDocument(worker, details);
  return recordFrom<RightToWorkDoc>(
    coordinator.post(`/admin/documents/${id}/review`, approval),
  );
}

export const usualAccount: BankChange = {
  accountName: 'A Silva',
  sortCodeOrRouting: '00-11-22',
  accountNumber: '00120045',
};

export function aBankChange(worker: Client, details?: Partial<BankChange>) {
  return recordFrom<BankDetails>(
    worker.put('/profile/bank', { ...usualAccount, ...details }),
  );
}

export async function anActiveAccount(
  { coordinator }: Agency,
  worker: Client,
  details?: Partial<BankChange>,
) {
  const { id } = await aBankChange(worker, details);
  return recordFrom<BankDetails>(
    coordinator.post(`/admin/bank-details/${id}/review`, approval),
  );
}
