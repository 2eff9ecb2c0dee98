import type { ReportForm } from '@rotalight/core/reports/forms';
import type { Report } from '@rotalight/core/reports/schemas';
import { useQuery } from '@tanstack/react-query';
import {
  reopenAttachment,
  type Attachment,
} from '../services/files/attachments';
import type { Write } from '../services/outbox/writeKinds';
import { useAccount } from './useAccount';
import { useWrites } from './useOutbox';
import { useSentRecord, useSentRecords } from './useSentRecords';
import { useDevice } from './useServices';
import { useMyShifts } from './useShifts';

type UnsentReport = Pick<
  Report,
  'id' | 'title' | 'fields' | 'answers' | 'shift' | 'submittedAt'
> & { write: Write<'report'>; files: Attachment[] };

export type OwnReport = Report | UnsentReport;

export function useReportForms() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['reportForms'],
    queryFn: () => api.getAll<ReportForm>('/report-forms'),
  });
}

export function useReports() {
  const { files } = useDevice();
  const shifts = useMyShifts().data;
  const unsent = useWrites('report').map(write => {
    const { id, at, form, answers, shiftId } = write.body;
    return {
      id,
      write,
      title: form.title,
      fields: form.fields,
      answers,
      submittedAt: at,
      shift: shifts?.find(shift => shift.id === shiftId) ?? null,
      files: write.attachments.map(kept => reopenAttachment(files, kept)),
    };
  });
  return useSentRecords<OwnReport>('reports', unsent.reverse());
}

export function useReport(reportId: string) {
  return useSentRecord<OwnReport>('reports', useReports(), reportId);
}
