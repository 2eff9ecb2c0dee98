import { asOf, needsRenewing } from '@rotalight/core/documents/expiry';
import type {
  NewDocument,
  RightToWorkDoc,
} from '@rotalight/core/documents/schemas';
import { wallClock } from '@rotalight/core/time/zone';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { uploadNow, type Attachment } from '../services/files/attachments';
import { showSaved } from '../services/showSaved';
import { useAccount } from './useAccount';
import { useAgency } from './useAgency';
import { useNow } from './useNow';
import { useDevice } from './useServices';

const documentsKey = ['documents'];

function useAgencyToday(): string {
  return wallClock(useNow(), useAgency().timeZone).date;
}

/** Newest first. One that is cached expires on time, even with no signal. */
export function useDocuments() {
  const { api } = useAccount();
  const today = useAgencyToday();
  return useQuery({
    queryKey: documentsKey,
    queryFn: () => api.getAll<RightToWorkDoc>('/profile/documents'),
    select: useCallback(
      (documents: RightToWorkDoc[]) => documents.map(each => asOf(each, today)),
      [today],
    ),
  });
}

export function useDocumentToRenew() {
  const today = useAgencyToday();
  return useDocuments().data?.find(each => needsRenewing(each, today));
}

export function useAddDocument() {
  const { api, queryClient } = useAccount();
  const { files } = useDevice();

  return async (
    details: Pick<NewDocument, 'docType' | 'expiresOn'>,
    file: Attachment,
  ) => {
    await uploadNow(api, files, [file]);
    // Under its file's id, a second try after a lost reply adds no second document.
    const added = await api.post<RightToWorkDoc>('/profile/documents', {
      ...details,
      id: file.id,
      fileId: file.id,
    });
    showSaved<RightToWorkDoc[]>(queryClient, documentsKey, (known = []) => [
      added,
      ...known.filter(each => each.id !== added.id),
    ]);
  };
}
