import { describePeriod } from '@rotalight/core/pay/period';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import type { ServerFile } from '../services/files/downloadFile';
import { useAccount } from './useAccount';
import { useFormat } from './useAgency';
import { useLabels } from './useLabels';
import { usePagedQuery } from './usePagedQuery';
import { useProfile } from './useProfile';

/** Of both kinds, for a worker whose employment type has changed. */
export function usePayRecords() {
  return usePagedQuery<PayRecord>(['pay'], '/pay');
}

/** The profile knows of a change of employment type since the sign-in. */
export function useIsSubcontractor(): boolean {
  const { user } = useAccount();
  const { employmentType } = useProfile().data ?? user;
  return employmentType === 'subcontractor';
}

/** A record's PDF, and the title that it is shown, printed and shared under. */
export function usePayDocument(record: PayRecord) {
  const t = useLabels();
  const format = useFormat();
  const title = record.invoiceNumber
    ? t('invoice.title', { number: record.invoiceNumber })
    : t('pay.payslipTitle', { period: describePeriod(format, record) });
  const file: ServerFile = {
    id: record.documentFileId,
    mime: 'application/pdf',
    saveAs: title,
  };
  return { title, file };
}
