import { zodResolver } from '@hookform/resolvers/zod';
import type { ReportForm } from '@rotalight/core/reports/forms';
import { MOST_REPORT_FILES } from '@rotalight/core/reports/schemas';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabels } from '../../hooks/useLabels';
import { useRecordId } from '../../hooks/useRecordId';
import { useDevice } from '../../hooks/useServices';
import { reopenAttachment } from '../../services/files/attachments';
import type { Write } from '../../services/outbox/writeKinds';
import {
  filledFormSchema,
  type CheckedReport,
} from '../../services/reports/reportForm';
import { submitForm } from '../../utils/submitForm';
import { AttachmentsField } from '../files/AttachmentsField';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { LinkedShiftField } from '../shifts/LinkedShiftField';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { Scroll } from '../ui/Scroll';
import { AnswerField } from './AnswerField';

type Props = {
  design: ReportForm;
  shiftId?: string;
  refused?: Write<'report'>;
};

export function ReportEditor({ design, shiftId, refused }: Props) {
  const t = useLabels();
  const { outbox } = useAccount();
  const { files } = useDevice();
  const id = useRecordId(refused?.body.id);
  const blanks = Object.fromEntries(design.fields.map(({ key }) => [key, '']));
  const form = useForm({
    resolver: zodResolver(filledFormSchema(design.fields)),
    defaultValues: {
      answers: refused?.body.answers ?? blanks,
      shiftId: refused?.body.shiftId ?? shiftId ?? null,
      attachments:
        refused?.attachments.map(kept => reopenAttachment(files, kept)) ?? [],
    },
  });
  const leaveSaved = useDiscardGuard(form.formState.isDirty);

  async function submit({ attachments, ...filled }: CheckedReport) {
    const fileIds = attachments.map(file => file.id);
    const report = { ...filled, formId: design.id, form: design, fileIds };
    await outbox.add('report', report, attachments, id);
    leaveSaved();
  }

  return (
    <>
      <Scroll>
        {refused && <RefusalNotice write={refused} />}
        {design.fields.map(question => (
          <AnswerField
            key={question.key}
            control={form.control}
            question={question}
          />
        ))}
        <LinkedShiftField control={form.control} name="shiftId" />
        <AttachmentsField
          control={form.control}
          name="attachments"
          label={t('report.attachments')}
          most={MOST_REPORT_FILES}
        />
      </Scroll>
      <Footer>
        <Button label={t('report.submit')} onPress={submitForm(form, submit)} />
      </Footer>
    </>
  );
}
